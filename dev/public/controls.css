.controls {
  --control-height: 28px;
  color: var(--text);
  font:
    13px / 1.4 system-ui,
    sans-serif;
  accent-color: var(--accent);

  &.touch {
    --control-height: 44px;
    font-size: 15px;
  }

  h2,
  p {
    margin: 0;
    overflow-wrap: anywhere;
  }

  h2 {
    font-size: 1.1em;
  }

  small {
    color: var(--muted);
    font-size: 0.92em;
  }

  a {
    color: var(--accent);
  }

  progress {
    width: 100%;
  }

  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    min-height: var(--control-height);
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }

  input[type='text'] {
    flex: 1;
    width: 0;
    background: none;
  }

  button {
    cursor: pointer;
  }

  button:hover {
    border-color: var(--accent);
  }

  button:active {
    opacity: 0.7;
  }

  .primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }

  .link {
    min-height: 0;
    padding: 0;
    border: 0;
    background: none;
    color: var(--accent);
    text-align: left;
    overflow-wrap: anywhere;
  }

  .list-button {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    border-color: transparent;
    background: none;
    text-align: left;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  .row > small {
    flex: none;
  }

  .group {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 8px;
  }
}
