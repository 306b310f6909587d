.masthead {
  border-bottom: 1px solid var(--line);
  background: #fff;
}
.masthead .container {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-right: auto;
  color: inherit;
  text-decoration: none;
}
.brand img {
  border-radius: 10px;
  object-fit: contain;
}
.brand-name {
  font-size: clamp(1rem, 4.6vw, 1.125rem);
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.01em;
}
.monogram {
  background: var(--accent);
  color: #fff;
}
.masthead-call {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
}
.masthead-call span,
.masthead-links {
  display: none;
}
.footer {
  border-top: 1px solid var(--line);
  background: #fff;
  color: var(--muted);
  font-size: 0.875rem;
}
.footer .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
  padding-block: 16px;
}
.footer a {
  display: block;
  padding-block: 12px;
  color: inherit;
}
@media (min-width: 640px) {
  :root {
    --gutter: 32px;
  }
  .column {
    padding-top: 40px;
  }
  .column > .card {
    padding: 32px;
  }
  .buttons {
    flex-flow: row wrap;
  }
  .masthead-call {
    padding-inline: 16px;
  }
  .masthead-call span {
    display: inline;
  }
}
@media print {
  body {
    display: block;
    background: none;
  }
  .column {
    max-width: none;
  }
  .column > .card {
    padding-inline: 0;
    border: 0;
  }
  .masthead-call span {
    display: inline;
  }
  main .button,
  .footer,
  body .no-print {
    display: none;
  }
}
