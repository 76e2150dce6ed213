main > * {
  margin-bottom: 16px;
}

h2 {
  margin-bottom: 12px;
}

.figures,
.charts {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 16px;
}

.figures {
  grid-template-columns: repeat(4, 1fr);
}

.figures strong {
  display: block;
  color: var(--tone);
  font-size: 28px;
}

.bar {
  display: grid;
  grid-template-columns: 11.5em 1fr 4em;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}

.bar strong {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.track,
.track div {
  height: 10px;
  border-radius: 5px;
  background: var(--well);
}

.track div {
  background: var(--tone);
}

.scrolls {
  overflow-x: auto;
  break-inside: auto;
}

table {
  width: 100%;
  min-width: 640px;
  border-collapse: collapse;
}

th {
  color: var(--muted);
  font-size: 12px;
  text-align: left;
}

th,
td {
  padding: 8px 16px 8px 0;
}

th,
.one-line {
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--line);
}

tr {
  break-inside: avoid;
}

.badge {
  display: inline-block;
  margin: 2px 4px 2px 0;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

@media screen and (max-width: 760px) {
  .figures {
    grid-template-columns: repeat(2, 1fr);
  }

  .charts {
    grid-template-columns: 1fr;
  }
}

@media print {
  .scrolls {
    overflow: visible;
    padding: 8px 0 0;
    border: 0;
  }
}
