.field {
  display: grid;
  align-content: start;
  gap: 6px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
  gap: 16px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label,
legend {
  padding: 0;
  font-weight: 600;
}
.field > :is(input, textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
.field > :focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field > [aria-invalid] {
  border: 2px solid var(--red);
}
.field-error {
  color: var(--red);
  font-size: 0.875rem;
  font-weight: 600;
}
