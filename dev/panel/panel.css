.simulator-page {
  --primary: #000080;
  --primary-tint: #e3e8ff;
  --heading: #0f2b5b;
  --border: #d3d9ea;
  --muted-surface: #f6f7fb;
  --semibold: Poppins_600SemiBold, sans-serif;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(40px, 5vw, 80px);
  background: linear-gradient(160deg, #eef1fa, #d9deef);
  color: #1a1a2e;
  font:
    13px/20px Poppins_400Regular,
    sans-serif;
}

:where(.simulator-page) :where(h1, h2, p, pre, strong, button, input, select) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(.simulator-page) :where(h1, h2, strong) {
  color: var(--heading);
  font-family: var(--semibold);
}

:where(.simulator-page) :where(a, button) {
  color: var(--primary);
  font-family: var(--semibold);
  text-decoration: none;
  cursor: pointer;
}

:where(.simulator-page) p {
  color: #535a68;
}

.simulator-page :is(a, button):hover {
  filter: brightness(0.96);
}

.simulator-page button:disabled {
  opacity: 0.5;
  cursor: default;
}

.simulator-page :focus-visible {
  outline: 2px solid #1976d2;
  outline-offset: 2px;
}

.panel {
  display: grid;
  flex: none;
  gap: 12px;
  box-sizing: border-box;
  width: 392px;
  max-height: 100%;
  padding: 16px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel h1 {
  font:
    22px/26px Poppins_700Bold,
    sans-serif;
}

.panel h2 {
  font-size: 15px;
  line-height: 22px;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 1px 4px #0f172a14;
}

.panel footer {
  display: flex;
  justify-content: space-between;
  padding: 0 16px;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 32px;
  cursor: pointer;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.panel-button,
.phrase-button,
.primary-button,
.panel select,
.panel form input {
  display: flex;
  align-items: center;
  gap: 8px;
  box-sizing: border-box;
  height: 36px;
  padding: 0 12px;
  border-radius: 12px;
  white-space: nowrap;
}

.panel-button,
.panel select,
.panel form input {
  border: 1px solid var(--border);
  background: #fff;
}

.panel-button[aria-pressed="true"] {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.panel select {
  appearance: none;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m4 6 4 4 4-4' fill='none' stroke='navy' stroke-width='1.5'/%3E%3C/svg%3E")
    right 10px center / 16px no-repeat;
  color: var(--primary);
  font-family: var(--semibold);
}

.panel form input {
  flex: 1;
}

.phrase-button {
  background: var(--primary-tint);
  color: inherit;
  font: inherit;
}

.primary-button {
  padding: 0 20px;
  background: var(--primary);
  color: #fff;
}

.panel [role="switch"] {
  width: 32px;
  height: 20px;
  border-radius: 10px;
  appearance: none;
  cursor: inherit;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #8b90a0;
  transition: background 120ms;
}

.panel [role="switch"]:checked {
  background-color: #1976d2;
  background-position: right;
}

.speaking-badge {
  padding: 0 10px;
  border-radius: 10px;
  background: #dcfce7;
  color: #065f46;
  font-family: var(--semibold);
}

.settings-notice {
  padding: 8px 12px;
  border-radius: 12px;
  background: #fef3c7;
  color: #92400e;
}

.shared-item {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--muted-surface);
  overflow-wrap: anywhere;
}

.shared-item pre {
  max-height: 100px;
  overflow-y: auto;
  white-space: pre-wrap;
}
