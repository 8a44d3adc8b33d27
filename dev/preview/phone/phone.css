@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: dark;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0f14;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* FlashList mounts every row while its screen has no layout, so a hidden screen keeps its size. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Approximates the system font scale, which applies to text and not to icons. */
[dir='auto']:not(input, textarea, [style*='Ionicons']) {
  zoom: min(var(--text-scale, 1), var(--max-text-scale, 2));
}

/* react-native-web ignores maxFontSizeMultiplier, so the tab bar's limits are repeated here. */
[role='tablist'] {
  --max-text-scale: 1.15;
}

@media (max-width: 360px) {
  [role='tablist'] {
    --max-text-scale: 1;
  }
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.66);
  color: #f2f5f8;
  font:
    700 14px Roboto,
    system-ui,
    sans-serif;
}

[data-online='true'] .offline-icon,
[data-online='false'] .online-icon {
  display: none;
}

.home-bar {
  inset: auto 33% calc(var(--inset-bottom) / 4);
  height: 5px;
  border-radius: 3px;
  background: #5b6674;
}
