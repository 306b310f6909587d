.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin-inline: -8px;
  text-align: center;
}
.day {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 2px solid #fff;
  border-radius: 12px;
}
a.day {
  background: var(--tint);
  color: var(--accent-dark);
  font-weight: 700;
  text-decoration: none;
}
a.day:is([aria-current], :hover, :active) {
  background: var(--accent);
  color: #fff;
}
#times {
  margin-bottom: 4px;
  scroll-margin-top: 50vh;
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.125rem, 1fr));
  gap: 8px;
}
.slots .button {
  padding-inline: 4px;
}
.chosen-slot {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
}
.chosen-slot a {
  flex: none;
  padding-block: 12px;
  color: inherit;
  font-weight: 600;
}
/* Seven 44 px targets need the full width of a narrow phone. */
@media (max-width: 374px) {
  .card:has(.days) {
    margin-inline: -16px;
    padding-inline: 16px;
    border-inline: 0;
    border-radius: 0;
  }
  .days {
    margin-inline: -12px;
  }
}
