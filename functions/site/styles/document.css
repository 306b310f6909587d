.document-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.document-title {
  margin-top: 4px;
  font-size: 1.125rem;
}
.document-facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}
.document-facts > :first-child {
  flex: 1 1 16rem;
}
.document-facts dd {
  font-weight: 600;
}
.line-detail {
  display: block;
}
.document-notes {
  display: grid;
  gap: 4px;
  padding-top: 16px;
  border-top: 1px solid var(--line);
}
