main {
  display: flex;
  flex-direction: column;
}
main > :nth-child(odd) {
  background: #fff;
}
.band {
  padding-block: clamp(36px, 6vw, 72px);
}
.band.compact {
  padding-top: clamp(20px, 4vw, 40px);
}
.band h2 {
  font-size: clamp(1.5rem, 1.25rem + 1vw, 2rem);
  font-weight: 800;
}
.band-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 16px;
  min-height: 44px;
  margin-bottom: clamp(12px, 2vw, 24px);
}
.more-link {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}
.more-link:is(:hover, :active) {
  text-decoration: underline;
}
.lede {
  color: var(--muted);
  font-size: 1.125rem;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.page-heading .container {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding-block: clamp(4px, 2vw, 28px) clamp(20px, 3vw, 36px);
}
.page-heading h1 {
  font-size: clamp(1.75rem, 1.3rem + 2vw, 2.75rem);
}
.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: clamp(16px, 2vw, 24px);
}
.details h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.25rem;
}
.details h2 .icon {
  color: var(--accent);
}
main > .band.closing {
  flex: 1;
  background: var(--ink);
  color: #fff;
}
.closing .container {
  display: grid;
  gap: 24px;
  text-align: center;
}
.closing p {
  margin-top: 8px;
  color: #c5d3e2;
  text-wrap: balance;
  font-size: 1.125rem;
}
.closing .buttons {
  justify-content: center;
}
.closing .button {
  outline-color: #fff;
  background: #fff;
  color: var(--ink);
}
.closing .button.secondary {
  border-color: #6b8199;
  background: none;
  color: #fff;
}
.closing .buttons .button:is(:hover, :active) {
  background: var(--accent);
  color: #fff;
}
