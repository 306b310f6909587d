:root {
  --accent: #336699;
  --accent-dark: #27507a;
  --tint: #e6eef7;
  --pale: #f4f6f9;
  --ink: #13263a;
  --muted: #526072;
  --line: #dde3ea;
  --outline: #858d9b;
  --star: #d97706;
  --green: #166534;
  --green-fill: #dcfce7;
  --amber: #92400e;
  --amber-fill: #fef3c7;
  --red: #b91c1c;
  --red-fill: #fee2e2;
  --radius: 14px;
  --gutter: 16px;
}
*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--pale);
  color: var(--ink);
  font:
    1rem/1.55 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1,
h2,
h3 {
  line-height: 1.15;
  letter-spacing: -0.02em;
}
h1 {
  font-size: clamp(1.75rem, 1.4rem + 1.6vw, 2.25rem);
  font-weight: 800;
  text-wrap: balance;
}
h2 {
  font-size: 1.25rem;
}
a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
img,
picture {
  display: block;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
.small {
  font-size: 0.875rem;
}
.prose {
  white-space: pre-line;
}
.offscreen {
  position: absolute;
  left: -200vw;
  width: 1px;
  height: 1px;
  overflow: hidden;
}
.container,
.column {
  width: 100%;
  max-width: 1184px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}
.column {
  max-width: 720px;
  padding-block: 24px 48px;
}
.column,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.card {
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: #fff;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1.5px solid transparent;
  border-radius: 10px;
  background: var(--accent);
  color: #fff;
  font: inherit;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:is(:hover, :active) {
  background: var(--accent-dark);
}
.button.secondary {
  border-color: #a9bfd6;
  background: #fff;
  color: var(--accent-dark);
}
.button.secondary:is(:hover, :active) {
  background: var(--tint);
}
.buttons {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.badge,
.notice,
.emblem {
  background: var(--tone-fill, var(--tint));
  color: var(--tone, var(--accent-dark));
}
.success {
  --tone: var(--green);
  --tone-fill: var(--green-fill);
}
.warning {
  --tone: var(--amber);
  --tone-fill: var(--amber-fill);
}
.error {
  --tone: var(--red);
  --tone-fill: var(--red-fill);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 10px;
}
.emblem,
.monogram {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  font-weight: 700;
}
.message {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin-top: 6vh;
  padding-block: 40px;
  text-align: center;
}
.message .emblem {
  width: 64px;
  height: 64px;
  border-radius: 50%;
  font-size: 1.5rem;
}
