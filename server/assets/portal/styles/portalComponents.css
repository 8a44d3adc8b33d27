.section-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-top: 12px;
}
.section-card > .filters {
  margin-bottom: 8px;
}
.section-card > .rows:last-child {
  margin-bottom: -12px;
}
.section-heading {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: var(--target-size);
}
.section-heading h2 {
  display: flex;
  gap: 11px;
  align-items: center;
  font-size: 1.0625rem;
}
.section-heading h2::before {
  flex: none;
  width: 4px;
  height: 26px;
  border-radius: 2px;
  background: var(--primary-gradient);
  content: '';
}
.section-heading > :not(h2) {
  flex: none;
}
.section-figure {
  font-size: 1.375rem;
}
.portal-main .card.list-card {
  padding-block: 6px;
}

.spread {
  justify-content: space-between;
}
.toned {
  color: var(--tone);
  font-weight: 600;
}
.figure {
  color: var(--tone, inherit);
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.25;
}
.line-clamp {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  background: var(--border);
  color: var(--success);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: currentcolor;
}
progress::-moz-progress-bar {
  background: currentcolor;
}

.rows > li {
  border-top: 1px solid var(--border);
}
.list-card > .rows:first-child > li:first-child {
  border-top: 0;
}
.row {
  position: relative;
  display: flex;
  gap: 16px;
  align-items: center;
  padding-block: 16px;
}
.rows.compact .row {
  padding-block: 10px;
}
.row .thumbnail {
  width: 84px;
}
.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  min-width: 0;
}
.row-text {
  flex: 1 1 200px;
  min-width: 0;
  line-height: 1.4;
}
.row-text .chip {
  padding: 2px 8px;
}
.row-text form {
  margin-top: 8px;
}

/* The link covers its row; the row's other controls stay above it. */
.row-link {
  font-weight: 700;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.row-link:is(:hover, :active) {
  text-decoration: underline;
}
.row > :is(.photo-button, .button),
.row form,
.row-selector {
  position: relative;
  z-index: 1;
}

.row-selector {
  flex: none;
  width: var(--target-size);
  margin-inline: -12px;
}
.row-selector label {
  display: grid;
  place-items: center;
  height: 64px;
  cursor: pointer;
}
.row-details summary {
  margin-top: -12px;
  padding-block: 14px;
  color: var(--text-muted);
  font-size: 0.875rem;
  cursor: pointer;
}
.row-details .row {
  padding: 0 0 16px 16px;
}

.selection-form {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 64px;
  background: var(--surface);
}
.selection-form .checkbox {
  align-items: center;
  font-weight: 600;
  white-space: nowrap;
}
.list-card:not(:has(.row-selector :checked)) .selection-form .button {
  display: none;
}

.empty-state {
  display: grid;
  gap: 6px;
  justify-items: center;
  max-width: 400px;
  margin: auto;
  padding: 36px 0;
  text-align: center;
  overflow-wrap: anywhere;
}
.empty-state .icon-circle {
  width: 60px;
  height: 60px;
  margin-bottom: 10px;
  font-size: 1.375rem;
}
.empty-state strong {
  font-size: 1.125rem;
}
.empty-state .button {
  margin-top: 12px;
}

.link-tabs,
.segmented-control {
  display: flex;
  padding: 3px;
  overflow-x: auto;
  border-radius: 16px;
  background: #e8ebef;
}
.link-tabs {
  justify-self: start;
  max-width: 100%;
}
.link-tabs a,
.segmented-control label {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-height: var(--target-size);
  padding-inline: 8px;
  border-radius: 13px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
  cursor: pointer;
}
.link-tabs a {
  padding-inline: 20px;
}
.link-tabs a:is(:hover, :active),
.segmented-control label:hover {
  color: var(--text);
}
.link-tabs a[aria-current],
.segmented-control label:has(:checked) {
  --focus: var(--primary);
  background: var(--dark-surface);
  color: var(--dark-text);
}
.segmented-control input[type='radio'] {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  outline-offset: -4px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: start;
}
.filters .field {
  flex: 1 1 150px;
  max-width: 220px;
}
/* Aligns buttons with the inputs, which sit below their labels. */
.filters > :is(.button, .text-link) {
  margin-top: calc(0.875rem * 1.45 + 6px);
}
.filters > a.button {
  margin-left: auto;
}
.filter-disclosure {
  position: relative;
}
.filter-disclosure > .button {
  position: absolute;
  top: 0;
  right: 0;
}
.filter-disclosure .filters {
  margin-top: 12px;
}
.filter-disclosure summary::-webkit-details-marker {
  display: none;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: center;
}
.detail-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 14px 24px;
}
.detail-list dd {
  font-weight: 500;
}

/* With enough width, the filter and export buttons move up beside the tabs. */
@media (min-width: 1181px) {
  .filter-disclosure {
    margin-top: -20px;
  }
  .filter-disclosure:not(:has([open])) + .card {
    margin-top: -20px;
  }
  .filter-disclosure > .button,
  .filter-disclosure summary {
    position: absolute;
    top: -51px;
  }
  .filter-disclosure summary {
    right: 10.5rem;
  }
  .filter-disclosure .filters {
    margin-top: 20px;
  }
}

@media (max-width: 820px) {
  .row {
    gap: 12px;
    align-items: start;
  }
  .rows.compact .row {
    align-items: center;
  }
  .row .thumbnail {
    width: 64px;
  }
  .row-text {
    font-size: 0.9375rem;
  }
  .link-tabs {
    justify-self: stretch;
  }
  .link-tabs a,
  .segmented-control label {
    padding-inline: 6px;
    font-size: 0.875rem;
  }
  .filters .field {
    flex-basis: 140px;
    max-width: none;
  }
  .filters > :is(.button, .text-link) {
    flex: 1 1 100px;
    align-self: end;
    justify-content: center;
    margin-top: 0;
    white-space: nowrap;
  }
  .filters [type='date'] {
    padding-inline: 10px 4px;
  }
  .detail-list {
    grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
    gap: 12px 16px;
    font-size: 0.9375rem;
  }
  .selection-form .button {
    padding-inline: 12px;
    font-size: 0.875rem;
  }
}
