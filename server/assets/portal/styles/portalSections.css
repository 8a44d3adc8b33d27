.property-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 16px;
}
.property-card {
  display: grid;
  grid-template: 1fr auto auto / minmax(0, 1fr);
  gap: 14px;
  height: 100%;
  text-decoration: none;
}
.property-card .toned {
  margin-top: 6px;
}
.link-card {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding-block: 14px;
  text-decoration: none;
}
a.card:is(:hover, :active) {
  border-color: var(--control-border);
}

.service-summary {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 32px;
  align-items: center;
}
.service-status {
  display: flex;
  flex: 1 1 440px;
  gap: 28px;
  align-items: center;
}
.service-status h2 {
  margin-top: 6px;
  font-size: 1.3125rem;
  line-height: 1.3;
}
.service-counts {
  display: grid;
  flex: 3 1 420px;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.service-counts > div {
  position: relative;
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
  white-space: nowrap;
}

.ring {
  display: grid;
  flex: none;
  place-items: center;
  width: 112px;
  font-size: 1.5rem;
}
.ring > * {
  grid-area: 1 / 1;
}
.ring svg {
  width: 100%;
  rotate: -90deg;
  fill: none;
  stroke-width: 10;
}
.ring-track {
  stroke: var(--border);
}
.ring-value {
  stroke: var(--success);
  stroke-linecap: round;
}

.building-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(100px, 1fr));
  gap: 8px;
}
.building-tile {
  display: grid;
  grid-template: 1fr auto auto / minmax(0, 1fr);
  gap: 6px;
  height: 100%;
  padding: 9px 10px;
  border-radius: var(--radius-chip);
  background: var(--background);
  font-size: 0.875rem;
  text-decoration: none;
}
.building-tile.complete {
  background: #e7f5ee;
}
.building-tile:is(:hover, :active) {
  filter: brightness(0.97);
}

.chart {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px 6px;
  padding-top: 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.chart svg {
  width: 100%;
  height: 134px;
  overflow: visible;
  color: var(--success);
}
.portal-main > .section-card .chart svg {
  height: 190px;
}
.chart-y-axis,
.chart-x-axis {
  display: flex;
  justify-content: space-between;
}
.chart-y-axis {
  flex-direction: column;
  line-height: 0;
}
.chart-x-axis {
  grid-column: 2;
}
.chart-x-axis :only-child {
  margin-inline: auto;
}
.chart-gridline {
  stroke: var(--border);
  vector-effect: non-scaling-stroke;
}
.chart-line {
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.chart-column {
  fill: transparent;
}
.chart-column:hover {
  fill: rgb(15 122 71 / 12%);
}

.timeline li {
  position: relative;
  display: flex;
  gap: 14px;
}
.timeline li:not(:last-child) {
  padding-bottom: 18px;
}
.timeline li:not(:last-child)::before {
  position: absolute;
  inset: 36px auto 0 17px;
  width: 2px;
  background: var(--border);
  content: '';
}
.timeline strong {
  font-weight: 600;
  overflow-wrap: anywhere;
}
.timeline-marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--background);
  font-size: 0.875rem;
}
.timeline li:last-child .timeline-marker {
  background: var(--primary-gradient);
}

.figure-grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px;
}
.figure-grid .figure {
  margin-block: 4px;
}

.bar-list li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
}
.bar-list progress {
  grid-column: 1 / -1;
  height: 10px;
  color: var(--primary);
}

.report-row .row-text {
  flex-basis: 0;
}
.report-counts {
  margin: -8px 0 12px;
}
.delivery {
  margin-bottom: 12px;
  padding: 6px 6px 6px 14px;
  border-radius: var(--radius-control);
  background: var(--background);
}
.delivery > span:first-of-type {
  flex: 0 1 260px;
}
.delivery .button {
  margin-left: auto;
}

.table-scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
thead th {
  padding-block: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}
tbody tr {
  border-top: 1px solid var(--border);
}
th,
td {
  padding-left: 16px;
  text-align: right;
}
tr > :nth-child(-n + 2) {
  text-align: left;
}
tr > :first-child {
  position: sticky;
  left: 0;
  padding-inline: 0 8px;
  background: var(--surface);
}

@media (prefers-reduced-motion: no-preference) {
  .ring-value {
    transition: stroke-dasharray 250ms;
  }
  progress::-webkit-progress-value {
    transition: inline-size 250ms;
  }
}

@media (max-width: 820px) {
  .service-status {
    gap: 16px;
  }
  .report-row .button {
    padding-inline: 12px;
  }
  .service-status h2 {
    font-size: 1.125rem;
  }
  .service-status p,
  .service-counts dt {
    font-size: 0.875rem;
  }
  .service-counts {
    display: flex;
    justify-content: space-between;
  }
  .ring {
    width: 88px;
    font-size: 1.125rem;
  }
  .figure {
    font-size: 1.5rem;
  }
  .figure-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
  }
  .building-grid {
    grid-template-columns: repeat(auto-fit, minmax(92px, 1fr));
  }
  .building-tile {
    font-size: 0.8125rem;
  }
}
