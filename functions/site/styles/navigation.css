html {
  scroll-padding-block: 80px;
}
.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 8px;
  padding: 8px var(--gutter);
  border-top: 1px solid var(--line);
  background: #fff;
}
.action-bar .button {
  flex: auto;
  flex-wrap: wrap;
  gap: 0 5px;
  padding: 4px 6px;
}
.breadcrumbs {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: -8px;
  color: var(--muted);
}
.breadcrumbs a {
  overflow: hidden;
  max-width: 60%;
  line-height: 44px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 6px;
}
.filters a {
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: 10px;
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.filters a:is(:hover, :active, [aria-current]) {
  border-color: var(--accent);
  background: var(--tint);
  color: var(--accent-dark);
}
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 24px;
}
.pager p {
  margin-right: auto;
}
@media (min-width: 900px) {
  .action-bar {
    display: none;
  }
  .masthead {
    position: sticky;
    top: 0;
    z-index: 1;
  }
  .masthead-links {
    display: flex;
    flex: none;
    align-items: center;
  }
  .masthead-links a:not(.button) {
    padding: 10px 14px;
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }
  .masthead-links a:not(.button):hover {
    text-decoration: underline;
  }
  .masthead-links .button {
    min-height: 44px;
    margin-left: 14px;
  }
}
