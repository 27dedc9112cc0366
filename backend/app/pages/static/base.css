/* The tokens mirror mobile/src/theme/colors.js. */
:root {
  --background: #f7f7f9;
  --surface: #fff;
  --surface-variant: #efeff3;
  --outline-variant: #e3e3e8;
  --outline: #8c8c98;
  --on-surface: #1a1a1a;
  --on-surface-variant: #55555e;
  --on-surface-muted: #6a6a75;
  --primary: #5b21d0;
  --primary-container: #efe9fc;
  --on-primary: #fff;
  --success: #1e6b34;
  --success-container: #e2f4e6;
  --warning: #8a4b00;
  --warning-container: #fdf0d9;
  --error: #b3261e;
  --error-container: #fce8e6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0f10;
    --surface: #1c1c1e;
    --surface-variant: #262629;
    --outline-variant: #2f2f33;
    --outline: #74747e;
    --on-surface: #f2f2f7;
    --on-surface-variant: #b8b8c0;
    --on-surface-muted: #9a9aa4;
    --primary: #c3a1ff;
    --primary-container: #2e2247;
    --on-primary: #1a0a3c;
    --success: #6fd98c;
    --success-container: #15301d;
    --warning: #f5bc62;
    --warning-container: #38290f;
    --error: #ff8f86;
    --error-container: #3d1a17;
  }
}

/* Elements */
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--on-surface);
  font:
    0.9375rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
small {
  display: block;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}
a {
  color: var(--primary);
}
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--on-surface-muted);
}
button,
fieldset,
legend {
  padding: 0;
  border: 0;
  background: none;
}
button:enabled {
  cursor: pointer;
}
:is(a, button:enabled, .chip):active {
  opacity: 0.65;
}

/* Layout and text */
.column {
  width: 100%;
  max-width: 35rem;
  margin-inline: auto;
  padding-inline: 16px;
}
main {
  flex: 1;
}
main.column {
  padding-block: 14px 24px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.centered {
  justify-content: center;
  max-width: 26rem;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 12px 8px;
}
.grow {
  flex: 1;
}
.muted {
  color: var(--on-surface-variant);
}
.multiline {
  white-space: pre-line;
}
.section-heading {
  margin: 8px 4px;
  color: var(--on-surface-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.brand-footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 24px;
  color: var(--on-surface-muted);
  font-size: 0.8125rem;
}

/* Tones */
.primary {
  background: var(--primary-container);
  color: var(--primary);
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.error {
  background: var(--error-container);
  color: var(--error);
}
.neutral {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}

/* Components */
.icon,
.mark {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 10px;
}
.avatar text {
  fill: #fff;
  font-size: 15px;
  font-weight: 700;
  text-anchor: middle;
}
.card {
  padding: 14px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--surface);
}
.rows {
  padding-block: 0;
}
.rows > * + * {
  border-top: 1px solid var(--outline-variant);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding-block: 10px;
  color: inherit;
  text-decoration: none;
}
.row > .icon {
  color: var(--on-surface-muted);
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  font-size: 0.875rem;
}
.outcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 28px 12px;
  text-wrap: balance;
  text-align: center;
}
.badge {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.badge .icon {
  width: 40px;
  height: 40px;
}
.button,
.link-button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button {
  min-height: 50px;
  padding: 8px 24px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
}
.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.button.destructive {
  background: var(--error);
}
.button:hover {
  filter: brightness(0.95);
}

/* Forms */
.field {
  display: grid;
  align-content: start;
  gap: 6px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 50px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  font-size: 1rem;
  outline-offset: -1px;
}
.field [aria-invalid] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}
.field [aria-invalid] + small {
  color: var(--error);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}
.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.chips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: 8px;
}
.chip {
  position: relative;
}
.chip input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.chip span {
  display: grid;
  place-items: center;
  min-height: 44px;
  border: 1px solid var(--outline-variant);
  border-radius: 12px;
  background: var(--surface);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.chip :is(:hover, :checked) + span {
  border-color: var(--primary);
}
.chip :checked + span {
  background: var(--primary-container);
  color: var(--primary);
}
.chip :focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
