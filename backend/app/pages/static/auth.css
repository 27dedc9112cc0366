.code-card {
  display: grid;
  gap: 6px;
  margin-top: 12px;
  text-align: center;
}

.code-card code {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  user-select: all;
}
