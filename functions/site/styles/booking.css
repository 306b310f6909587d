.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 3px;
  margin-inline: -8px;
  text-align: center;
}
.day {
  display: grid;
  place-items: center;
  min-height: 44px;
  border-radius: 10px;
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
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.chosen-slot a {
  flex: none;
  padding-block: 12px;
  color: inherit;
  font-weight: 600;
}
