.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: var(--target-size);
  padding: 8px 18px;
  border: 1.5px solid #d3d9e1;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  filter: brightness(0.9);
}
.button.primary {
  border: 0;
  background: var(--primary-gradient);
  color: var(--dark-background);
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition:
      scale 250ms,
      filter 250ms;
  }
  .button:active {
    scale: 0.97;
  }
}

.text-link {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  min-height: var(--target-size);
  font-weight: 600;
  text-decoration: none;
}
.text-link:hover {
  text-decoration: underline;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  align-content: start;
}
.field-label {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.input {
  width: 100%;
  min-height: var(--target-size);
  padding: 10px 14px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
}
.input::placeholder {
  color: var(--text-muted);
  opacity: 1;
}
.input:focus-visible {
  outline-offset: -1px;
}
.input[readonly] {
  background: var(--background);
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: inset 0 0 0 1px var(--danger);
}
textarea.input {
  display: block;
  resize: vertical;
}

.select {
  position: relative;
}
.select .input {
  padding-right: 40px;
  appearance: none;
}
.select .ionicon {
  position: absolute;
  top: 50%;
  right: 12px;
  translate: 0 -50%;
  pointer-events: none;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--text);
  cursor: pointer;
}
.checkbox {
  display: flex;
  gap: 12px;
  padding-block: 12px;
  font-size: 0.875rem;
  cursor: pointer;
}

.chip,
.notice {
  background: color-mix(in srgb, var(--tone) 10%, white);
  color: var(--tone);
}
.chip {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  padding: 6px 12px;
  border-radius: var(--radius-chip);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  font-weight: 500;
}
.notice > .ionicon {
  margin-top: 0.1em;
}

.card {
  padding: 22px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.brand {
  display: flex;
  gap: 14px;
  align-items: center;
  min-width: 0;
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
.brand-logo {
  flex: none;
  max-width: 96px;
  height: 44px;
  border-radius: 10px;
  object-fit: contain;
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-gradient);
  color: var(--dark-background);
  font-size: 1.125rem;
}
