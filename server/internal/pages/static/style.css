@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('Inter-ExtraBold.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f6f7fb;
  --surface: #ffffff;
  --border: #e4e7f0;
  --outline: #7f8699;
  --text: #14161d;
  --text-secondary: #585f72;
  --accent: #2f52d6;
  --on-accent: #ffffff;
  --accent-text: #2f52d6;
  --notice-text: #855000;
  --danger-text: #b42335;
  --danger-surface: #fdecee;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d12;
    --surface: #171a23;
    --border: #2a2f3e;
    --outline: #757d93;
    --text: #f4f6fb;
    --text-secondary: #a9b0c3;
    --accent: #4265e8;
    --accent-text: #a3b6ff;
    --notice-text: #f5c572;
    --danger-text: #ff9ba6;
    --danger-surface: #3b1a20;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

html {
  min-height: 100%;
  background:
    radial-gradient(50% 200px at 0 0, #7fddc955, transparent),
    radial-gradient(50% 200px at 50% 0, #6e9bff55, transparent),
    radial-gradient(50% 200px at 100% 0, #b79cff55, transparent), var(--background);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 36rem;
  min-height: 100vh;
  margin: 0 auto;
  padding: 24px 20px 12px;
  color: var(--text);
  font:
    0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.5px;
}

header img {
  border-radius: 12px;
}

main {
  flex: 1;
  padding: 40px 0 24px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

footer a {
  padding: 13px 12px;
  color: var(--text-secondary);
}

h1 {
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.16;
  letter-spacing: -0.9px;
}

h1 em {
  color: var(--accent-text);
  font-style: normal;
}

h2 {
  margin-top: 32px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

p {
  margin-top: 12px;
  color: var(--text-secondary);
}

a {
  color: var(--accent-text);
}

strong {
  color: var(--text);
  font-weight: 600;
}

dt,
label {
  font-size: 1rem;
  font-weight: 600;
}

dd {
  margin-top: 2px;
  color: var(--text-secondary);
}

label {
  display: block;
  margin: 24px 0 8px;
}

input,
button {
  width: 100%;
  min-height: 54px;
  font: inherit;
  font-size: 1rem;
}

input {
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
}

input[aria-invalid] {
  border: 2px solid var(--notice-text);
}

input.code {
  min-height: 64px;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: 0.25em;
  text-align: center;
}

button {
  margin-top: 20px;
  padding: 12px 24px;
  border: 0;
  border-radius: 100px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger-surface);
  color: var(--danger-text);
}

button.secondary {
  margin-top: 12px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.hint {
  margin-top: 8px;
  color: var(--notice-text);
}

.card {
  margin-top: 32px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

h2 + .card {
  margin-top: 12px;
}

.card div {
  padding: 16px 20px;
}

.card div + div {
  border-top: 1px solid var(--border);
}
