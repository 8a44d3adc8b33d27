.thumbnail {
  flex: none;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-chip);
  background: var(--border);
  object-fit: cover;
}
.thumbnail.placeholder {
  display: grid;
  place-items: center;
  background: color-mix(in srgb, var(--tone) 8%, white);
  color: var(--tone);
  font-size: 1.5rem;
}

.photo-button {
  display: block;
  flex: none;
  padding: 0;
  border: 0;
  border-radius: var(--radius-chip);
  background: none;
  cursor: zoom-in;
}
.photo-button:is(:hover, :active) {
  filter: brightness(1.12);
}
:is(.photo-tile, .issue-photos) .photo-button {
  width: 100%;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(160px, 45%), 1fr));
  gap: 14px;
}
.photo-tile {
  position: relative;
}
.photo-tile > .chip {
  position: absolute;
  top: 8px;
  left: 8px;
  gap: 4px;
  padding: 4px 8px;
  font-size: 0.8125rem;
  background: var(--surface);
  pointer-events: none;
}
.photo-tile > a {
  display: block;
  padding: 8px 2px 4px;
  text-decoration: none;
}
.photo-tile > a:is(:hover, :active) strong {
  text-decoration: underline;
}

.issue-photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(130px, 30%), 1fr));
  gap: 12px;
}
.issue-photos .thumbnail {
  aspect-ratio: 3 / 4;
}
.issue-photos li:only-child .thumbnail {
  max-height: 440px;
  background: var(--dark-background);
  object-fit: contain;
}

.photo-viewer {
  --text-muted: var(--dark-text-muted);
  width: min(1040px, 100% - 24px);
  max-height: calc(100dvh - 24px);
  padding: 0;
  border: 1px solid var(--dark-border);
  border-radius: var(--radius-card);
  background: var(--dark-surface);
  color: var(--dark-text);
}
.photo-viewer:popover-open {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
}
.photo-viewer::backdrop {
  background: rgb(11 15 20 / 80%);
}
.photo-viewer > img {
  width: 100%;
  height: min(800px, 100dvh - 26px);
  background: var(--dark-background);
  object-fit: contain;
}
.photo-viewer > .stack {
  padding: 16px 20px 20px;
}
.photo-viewer .button {
  border-color: var(--dark-border);
  background: none;
  color: inherit;
}
.photo-viewer-heading {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  font-size: 1.125rem;
}
.photo-viewer-heading .button {
  flex: none;
  width: var(--target-size);
  padding: 0;
}

/* A popover's backdrop passes clicks through, so the click that closes it would also hit the page. */
body:has(.photo-viewer:popover-open) {
  pointer-events: none;
}
.photo-viewer:popover-open {
  pointer-events: auto;
}

@media (max-width: 820px) {
  .photo-viewer:popover-open {
    display: block;
  }
  .photo-viewer > img {
    height: 50dvh;
  }
}
