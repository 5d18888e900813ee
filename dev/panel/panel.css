.preview-desktop {
  display: grid;
  position: fixed;
  inset: 0;
  grid-template: 100% / minmax(0, 1fr) 320px;
  background: #23232e;
}
.preview-desktop main {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 16px;
}
.preview-desktop iframe {
  max-width: 100%;
  max-height: 100%;
  border: 0;
  border-radius: 32px;
  background: #0b0b11;
  box-shadow:
    0 0 0 8px #000,
    0 0 0 9px #4a4a5c;
}

.preview-panel {
  height: 100%;
  padding: 16px;
  overflow-y: auto;
  background: #14141c;
  color: #f4f2ea;
  color-scheme: dark;
  accent-color: #ddb752;
  font:
    13px system-ui,
    sans-serif;
}
.preview-panel h1 {
  font-size: 16px;
  font-weight: 700;
}
.preview-panel h2 {
  grid-column: 1 / -1;
  color: #ddb752;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.preview-panel section {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin-top: 18px;
}
.preview-panel nav {
  display: grid;
  grid-auto-flow: column;
  gap: 6px;
  margin-top: 12px;
}
.preview-panel label {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  min-height: 22px;
}
.preview-panel :is(button, select) {
  padding: 6px 8px;
  border-radius: 8px;
  background: #292937;
}
.preview-panel button:disabled {
  opacity: 0.5;
}
.preview-panel button:is(:active, [aria-pressed='true']) {
  background: #ddb752;
  color: #16130a;
}

.preview-drawer {
  position: fixed;
  inset: 0 auto 0 0;
  z-index: 1000;
}
.preview-drawer .preview-panel {
  width: 290px;
  height: 100vh;
}
.preview-drawer summary {
  position: absolute;
  top: 45%;
  left: 100%;
  width: 12px;
  height: 48px;
  border-radius: 0 8px 8px 0;
  background: #ddb752b0;
  list-style: none;
  cursor: pointer;
}

.preview-killed {
  display: grid;
  flex: 1;
  place-items: center;
  background: #000;
  color: #aba9b5;
  font:
    15px system-ui,
    sans-serif;
}
