.portal {
  --sidebar-width: 264px;
  display: grid;
  grid-template-columns: var(--sidebar-width) minmax(0, 1fr);
  min-height: 100dvh;
  background: linear-gradient(
    to right,
    var(--dark-background) var(--sidebar-width),
    transparent 0
  );
}
.portal-main {
  gap: 20px;
  width: 100%;
  max-width: 1480px;
  margin-inline: auto;
  padding: 28px 34px;
}

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 4;
}
.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.sidebar,
.menu,
.photo-viewer {
  --focus: var(--dark-text);
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 18px;
  height: 100dvh;
  padding: 22px 16px;
  overflow-y: auto;
  background: var(--dark-background);
  color: var(--dark-text);
}
.sidebar .brand {
  padding: 0 8px 4px;
}

.property-switcher {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 10px 16px;
  border: 1px solid var(--dark-border);
  border-radius: 16px;
  background: var(--dark-surface);
  line-height: 1.35;
  text-align: left;
  cursor: pointer;
}
.property-switcher:is(:hover, :active) {
  border-color: var(--dark-text-muted);
}
.property-switcher strong {
  display: block;
  overflow-wrap: anywhere;
}
.property-switcher .small,
.menu .small {
  color: var(--dark-text-muted);
}

.navigation {
  display: grid;
  gap: 4px;
}
.navigation a,
.account-button,
.menu > :is(a, button) {
  position: relative;
  display: flex;
  gap: 14px;
  align-items: center;
  width: 100%;
  min-height: var(--target-size);
  padding: 6px 16px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--dark-text-muted);
  font-weight: 500;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}
:is(.navigation a, .account-button, .menu > a, .menu > button):where(
  :hover,
  :active
) {
  background: rgb(255 255 255 / 8%);
  color: var(--dark-text);
}
.navigation a[aria-current] {
  background: var(--primary-gradient);
  color: var(--dark-background);
}

.badge {
  min-width: 30px;
  margin-left: auto;
  padding: 4px 8px;
  border-radius: var(--radius-chip);
  background: #2f2126;
  color: #ff9696;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}

.account-button {
  margin-top: auto;
  overflow-wrap: anywhere;
}
.account-button .ionicon {
  font-size: 1.25rem;
}

.menu {
  width: min(320px, 100% - 32px);
  max-height: calc(100dvh - 180px);
  margin: 0;
  padding: 8px;
  border: 1px solid var(--dark-border);
  border-radius: var(--radius-card);
  background: var(--dark-surface);
  box-shadow: 0 16px 48px rgb(0 0 0 / 40%);
  color: var(--dark-text);
  overflow-wrap: anywhere;
}
.menu > p {
  padding: 8px 16px;
}
.menu > hr {
  border: 0;
  border-top: 1px solid var(--dark-border);
}
.menu > a[aria-current] {
  color: var(--primary);
}
.menu .search-form {
  margin-bottom: 8px;
}
#property-menu {
  inset: 160px auto auto 16px;
}
#account-menu {
  inset: auto auto 78px 16px;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 24px;
  align-items: center;
}
.page-heading > div {
  flex: 1 1 280px;
  min-width: 0;
}

.search-form {
  position: relative;
  width: min(384px, 100%);
}
.search-form .input {
  padding-left: 46px;
}
.search-form button {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-items: center;
  width: var(--target-size);
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--text-muted);
  cursor: pointer;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 11fr) minmax(0, 8fr);
  gap: 20px;
  align-items: start;
}
.columns.stretch {
  align-items: stretch;
}
.columns > .stack {
  gap: 20px;
}
.columns.stretch > .stack {
  align-content: stretch;
}

.toasts {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 3;
  display: grid;
  gap: 8px;
  justify-items: center;
  pointer-events: none;
}
.toast {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--dark-surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  color: var(--dark-text);
  font-weight: 500;
}
.toast .ionicon {
  color: var(--primary);
}
.toast.temporary {
  animation: hide-toast 0s 6s forwards;
}
@keyframes hide-toast {
  to {
    visibility: hidden;
  }
}

.narrow-only {
  display: none;
}

@media (max-width: 1180px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* The sidebar becomes a header, and the navigation a tab bar. */
@media (max-width: 820px) {
  html {
    scroll-padding-bottom: 80px;
  }
  .wide-only {
    display: none;
  }
  .narrow-only {
    display: inline;
  }
  .portal {
    display: block;
    background: none;
  }
  .portal-main {
    gap: 16px;
    padding: 20px 16px 88px;
  }
  .portal-main .card {
    padding: 16px;
  }
  .search-form {
    width: 100%;
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 8px;
    height: auto;
    padding: 10px 16px 16px;
    border-radius: 0 0 24px 24px;
  }
  .sidebar .brand {
    padding: 0;
    font-size: 1.125rem;
  }
  .property-switcher {
    grid-area: 2 / 1 / auto / -1;
    padding-block: 6px;
  }
  .account-button {
    padding: 0 12px;
  }
  #property-menu {
    top: 130px;
    width: calc(100% - 32px);
  }
  #account-menu {
    inset: 62px 16px auto auto;
  }

  .navigation {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    display: flex;
    gap: 0;
    padding: 6px 4px;
    overflow-x: auto;
    background: var(--dark-background);
  }
  .navigation a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    justify-content: center;
    width: auto;
    min-height: 54px;
    padding: 4px;
    font-size: 0.6875rem;
    white-space: nowrap;
  }
  .navigation .ionicon {
    font-size: 1.125rem;
  }
  .badge {
    position: absolute;
    top: 0;
    left: calc(50% + 4px);
    min-width: 18px;
    padding: 1px 5px;
    font-size: 0.6875rem;
  }
  .toasts {
    bottom: 80px;
  }
}

@media print {
  .portal {
    display: block;
    background: none;
  }
  .sidebar,
  .search-form,
  .toasts {
    display: none;
  }
}
