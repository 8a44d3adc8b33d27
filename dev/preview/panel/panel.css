:root {
  --surface: #151b23;
  --surface-raised: #1e2630;
  --border: #2a3441;
  --text-muted: #abb7c4;
  --primary: #ffa13d;
  color-scheme: dark;
}

body {
  margin: 0;
  background: radial-gradient(900px 600px at 20% 0, #1d160d, transparent)
    no-repeat #06080b;
  color: #f2f5f8;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 10px solid #000;
  border-radius: 54px;
  background: #0b0f14;
  box-shadow:
    0 0 0 2px #38424f,
    0 24px 80px #000;
}

iframe[height='640'] {
  border-radius: 30px;
}

.panel {
  display: grid;
  flex: 0 1 640px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
}

header,
.wide {
  grid-column: 1 / -1;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 24px;
}

h2 {
  padding-left: 8px;
  border-left: 3px solid var(--primary);
  font-size: 14px;
}

p,
small,
label {
  color: var(--text-muted);
  overflow-wrap: anywhere;
}

a {
  color: #5ac8fa;
}

section {
  display: grid;
  align-content: start;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

label {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr);
  align-items: center;
}

button,
select {
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface-raised);
  color: #f2f5f8;
  font: inherit;
  cursor: pointer;
}

button:hover,
select:hover,
button[aria-pressed='true'] {
  border-color: var(--primary);
}

button strong,
button small {
  display: block;
  text-align: left;
}

.accounts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 8px;
}

.accounts strong {
  text-transform: capitalize;
}

.output {
  grid-auto-rows: max-content;
  max-height: 240px;
  overflow-y: auto;
}
