* {
  box-sizing: border-box;
  margin: 0;
}

body {
  --edge: max(20px, 50% - 520px);
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 Inter,
    sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}

header {
  padding: 28px var(--edge) 68px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(135deg, var(--brand-from), var(--brand-to));
  color: var(--brand-ink);
}

main {
  margin-top: -44px;
  padding: 0 var(--edge) 40px;
}

h1 {
  margin-top: 16px;
  font-size: 28px;
}

h2 {
  font-size: 18px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.4em;
  font-size: 20px;
  font-weight: 700;
}

.mark {
  flex: none;
  width: 1.3em;
}

.card {
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 12px;
}

@page {
  margin: 12mm;
}

@media print {
  body {
    --edge: 0;
    background: none;
    font-size: 12px;
  }

  header {
    padding: 0 0 16px;
    background: none;
  }

  main {
    margin: 0;
    padding: 0;
  }

  h1 {
    margin-top: 4px;
  }

  .mark {
    color: var(--brand-from);
  }
}
