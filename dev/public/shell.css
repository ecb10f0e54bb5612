.shell {
  --surface: light-dark(#ffffff, #1a1a2a);
  --outline: light-dark(#d5d1e6, #2f2f46);
  --secondary: light-dark(#5d5f78, #9da5bd);
  color-scheme: light dark;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e9e6f4, #07070d);
  color: light-dark(#17152b, #eceef6);
  font:
    14px system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#17152b, #2f2f46);
  border-radius: 32px;
}

aside {
  box-sizing: border-box;
  display: grid;
  gap: 16px;
  width: 320px;
  max-height: 100vh;
  padding: 20px;
  overflow: auto;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

aside h1 {
  margin: 0;
  font-size: 18px;
}
aside p {
  margin: 0;
  color: var(--secondary);
  font-size: 12px;
}
aside fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
aside legend {
  padding: 0;
  color: var(--secondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}
aside select {
  width: 160px;
  padding: 4px;
}

aside button,
.panel-toggle {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #6d28d9;
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.panel-toggle {
  display: none;
}

@media (max-width: 800px) {
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    position: fixed;
    max-width: calc(100vw - 56px);
  }

  .panel-toggle {
    display: block;
    position: fixed;
    left: 0;
    padding: 12px 4px;
    border-radius: 0 8px 8px 0;
    font-size: 11px;
    writing-mode: vertical-rl;
  }

  .panel-toggle[aria-expanded="false"] + aside {
    display: none;
  }
}
