/* The generated brand stylesheet defines --primary and --accent. */
:root {
  --background: #f4f5f7;
  --surface: #fff;
  --border: #e3e7ec;
  --control-border: #8892a0;
  --text: #111827;
  --text-muted: #556070;
  --dark-background: #0b0f14;
  --dark-surface: #151b23;
  --dark-border: #2a3441;
  --dark-text: #f2f5f8;
  --dark-text-muted: #abb7c4;
  --success: #0f7a47;
  --danger: #b42318;
  --focus: var(--text);
  --primary-gradient: linear-gradient(
    110deg,
    var(--primary),
    color-mix(in srgb, var(--primary) 65%, white)
  );
  --radius-card: 20px;
  --radius-control: 14px;
  --radius-chip: 12px;
  --target-size: 48px;
}

/* A tone sets the color of a chip, notice or figure. */
.tone-success {
  --tone: var(--success);
}
.tone-danger {
  --tone: var(--danger);
}
.tone-warning {
  --tone: #855a00;
}
.tone-info {
  --tone: #0b62a8;
}
.tone-skipped {
  --tone: #6d3bc4;
}
.tone-neutral {
  --tone: #475a75;
}

*,
::before,
::after {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset) {
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
ul,
ol {
  list-style: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
img,
svg {
  display: block;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}
.small {
  font-size: 0.875rem;
}
.phrases {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.85em;
  overflow: hidden;
}
.phrases > span {
  max-width: 100%;
}
/* At the start of a line, the separator is outside its container and therefore clipped. */
.phrase-separator {
  display: inline-block;
  width: 0.85em;
  margin-left: -0.85em;
  text-align: center;
}
.nowrap {
  white-space: nowrap;
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* The classes of the Ionicons SVG markup. */
.ionicon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentcolor;
  stroke: currentcolor;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 36px;
}
