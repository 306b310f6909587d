.services {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 12px;
}
.icon-row {
  display: flex;
  align-items: center;
  gap: 12px;
  text-decoration: none;
}
a.icon-row {
  padding: 14px 16px;
}
.icon-row-text {
  display: grid;
  flex: 1;
  color: var(--ink);
  line-height: 1.35;
}
.split {
  display: grid;
  align-items: start;
  gap: 16px 24px;
}
.split h2 + .muted {
  margin-top: 6px;
}
.about {
  font-size: clamp(1.0625rem, 1rem + 0.3vw, 1.1875rem);
}
.hours div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.hours div + div {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}
.hours dt {
  font-weight: 600;
}
@media (min-width: 900px) {
  .split {
    grid-template-columns: repeat(3, 1fr);
  }
  .split > :last-child {
    grid-column: span 2;
  }
  .details > :only-child {
    grid-template-columns: 1fr 2fr;
    align-items: start;
  }
  .details > :only-child > :not(h2) {
    grid-column: 2;
  }
}
