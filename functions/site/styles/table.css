table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 0;
  font-weight: 400;
  text-align: left;
  vertical-align: top;
}
thead th {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
:is(thead, tbody) tr {
  border-bottom: 1px solid var(--line);
  break-inside: avoid;
}
tfoot {
  /* Keeps the totals from repeating on each printed page. */
  display: table-row-group;
}
tfoot :is(th, td) {
  padding-bottom: 0;
}
.numeric {
  padding-left: 16px;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.total :is(th, td) {
  font-size: 1.125rem;
  font-weight: 700;
}
