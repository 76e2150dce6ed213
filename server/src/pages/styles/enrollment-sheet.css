main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 440px), 1fr));
  gap: 16px;
}

.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px;
}

.card > div {
  flex: 1 1 200px;
}

.card .brand {
  margin-bottom: 4px;
  color: var(--accent);
  font-size: 12px;
}

/* Scanners need dark on light, whatever the theme. */
figure svg {
  display: block;
  width: 48mm;
  border-radius: 8px;
  background: white;
  shape-rendering: crispEdges;
}

ol {
  margin: 12px 0;
  padding-left: 20px;
}

@media screen {
  /* A sheet can hold thousands of codes. */
  .card {
    content-visibility: auto;
    contain-intrinsic-height: auto 200px;
  }
}

@media print {
  header {
    display: none;
  }

  main {
    display: block;
  }

  .card {
    padding: 6mm 0;
    border: 0;
    border-bottom: 1px dashed var(--muted);
    border-radius: 0;
    font-size: 14px;
  }
}
