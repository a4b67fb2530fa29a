.panel {
  --accent: #2f52d6;
  --accent-surface: #e8edff;
  --border: #e4e7f0;
  --text-secondary: #585f72;

  flex: 0 1 800px;
  box-sizing: border-box;
  max-height: 100dvh;
  padding: 20px 0;
  overflow-y: auto;
}

h1 {
  margin: 0 0 2px;
  font: 28px/34px 'Inter-ExtraBold';
  letter-spacing: -0.8px;

  em {
    color: var(--accent);
    font-style: normal;
  }
}

h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font: 15px/20px 'Inter-ExtraBold';
}

p,
ul,
pre,
legend {
  margin: 0;
  padding: 0;
  color: var(--text-secondary);
  font: inherit;
}

pre {
  white-space: pre-wrap;
}

ul {
  max-height: 150px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}

li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

strong {
  display: block;
  color: #14161d;
  font: 13px/18px 'Inter-SemiBold';
}

a {
  color: var(--accent);
}

fieldset {
  flex: 1;
  margin: 0;
  padding: 0;
  border: 0;
}

button {
  padding: 7px 12px;
  border: 0;
  border-radius: 100px;
  background: var(--accent-surface);
  color: var(--accent);
  font: 12px/18px 'Inter-SemiBold';
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }

  &.danger {
    background: #fdecee;
    color: #b42335;
  }
}

.cards {
  margin-top: 16px;
  columns: 360px;
  column-gap: 12px;
}

.card {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: #ffffff;
  break-inside: avoid;
}

.card-icon {
  display: flex;
  padding: 6px;
  border-radius: 9px;
  background: var(--accent-surface);
  color: var(--accent);
}

.chips,
.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.segments {
  display: flex;
  margin-top: 4px;
  padding: 3px;
  border-radius: 100px;
  background: #eef0f6;

  button {
    flex: auto;
    padding-inline: 6px;
    background: none;
    color: var(--text-secondary);
    white-space: nowrap;
  }

  button[aria-pressed='true'] {
    background: #ffffff;
    box-shadow: 0 1px 3px #2a356033;
    color: var(--accent);
  }
}
