:root {
  --background: #f1f5f6;
  --surface: #fff;
  --border: #dce5e8;
  --border-strong: #7c949d;
  --accent: #0d5a73;
  --text-primary: #05222f;
  --text-secondary: #35535f;
  --text-muted: #4c6772;
  --success: #17603f;
  --success-subtle: #dff3e9;
  --danger: #b3261e;
  --danger-subtle: #fbe9e7;
  --warning: #6b4a06;
  --warning-subtle: #f8ecd0;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    15px/1.4 -apple-system,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 600px;
  margin: 0 auto;
  padding: 16px;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 8px 16px 32px;
  color: var(--text-muted);
  font-size: 12px;
}

h1 {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.4px;
}

h2 {
  font-size: 15px;
  font-weight: 600;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
  line-height: 1.4;
}

.centered {
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.fill {
  flex: 1;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid var(--accent);
  border-radius: 8px;
  background: var(--accent);
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button.fill {
  padding-inline: 8px;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  border-color: var(--border-strong);
  background: none;
  color: var(--accent);
}

.button.text {
  min-width: 44px;
  min-height: 44px;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 13px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

label,
.label {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}

input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--border-strong);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  appearance: none;
  /* iOS zooms in on a smaller input. */
  font-size: 16px;
}

[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.error {
  color: var(--danger);
  font-size: 13px;
}

.error:empty {
  display: none;
}

.banner {
  padding: 12px 14px;
  border-radius: 8px;
  font-size: 13px;
}

.badge {
  padding: 3px 7px;
  border-radius: 5px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.neutral {
  background: var(--background);
  color: var(--text-secondary);
}

.success {
  background: var(--success-subtle);
  color: var(--success);
}

.warning {
  background: var(--warning-subtle);
  color: var(--warning);
}

.danger {
  background: var(--danger-subtle);
  color: var(--danger);
}

.display {
  font-size: 32px;
  font-weight: 700;
  line-height: 38px;
  letter-spacing: -0.8px;
}

.display.long {
  font-size: 24px;
}

.outcome {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 28px 20px;
  text-align: center;
}

.outcome p {
  color: var(--text-secondary);
}

.outcome-icon {
  align-self: center;
  width: 56px;
  height: 56px;
  padding: 14px;
  border-radius: 50%;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.document {
  padding-block: 0;
}

.document > * {
  padding-block: 12px;
}

.document > * + * {
  border-top: 1px solid var(--border);
}

.lines {
  display: grid;
  gap: 12px;
  padding-inline: 0;
  font-size: 13px;
  font-weight: 500;
  list-style: none;
}

.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

/* A long amount moves to a line of its own. */
.amount-row {
  flex-wrap: wrap;
  justify-content: flex-end;
  row-gap: 2px;
}

.amount-row > :first-child {
  flex: 1 1 48%;
}

.included-tax {
  display: inline-block;
}

.total {
  font-size: 17px;
  font-weight: 700;
}

.seller-initials {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 36px;
  min-height: 36px;
  padding: 0 6px;
  white-space: nowrap;
  border-radius: 9px;
  background: #1b6c7a;
  color: var(--surface);
  font-size: 13px;
  font-weight: 600;
}

.seller-logo {
  max-width: 96px;
  max-height: 40px;
}

.document-page {
  display: block;
  width: 100%;
  height: auto;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}

.signature-pad {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  aspect-ratio: 2.2;
  border: 1.5px dashed var(--border-strong);
  border-radius: 10px;
  background: var(--surface);
}

.signature-pad::before {
  content: '';
  position: absolute;
  inset: auto 8% 24%;
  border-top: 1px solid var(--border);
}

.signature-pad svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: currentcolor;
  stroke-width: 6.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  touch-action: none;
  cursor: crosshair;
}

.typed-signature {
  padding: 0 8%;
  font-size: 30px;
  font-style: italic;
  line-height: 1.1;
  text-align: center;
}

/* The 44-point buttons above the pad bring their own spacing. */
.signature-field {
  margin-top: -12px;
}

.signature-field .error {
  margin-top: 6px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}
