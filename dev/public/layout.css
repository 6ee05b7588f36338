:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e9ecef, #141618);
  --surface: light-dark(#fff, #25292e);
  --fill: light-dark(#f1f3f5, #343a40);
  --border: light-dark(#dee2e6, #495057);
  --text: light-dark(#212529, #f1f3f5);
  --muted: light-dark(#5c636a, #adb5bd);
  --accent: light-dark(#037a7c, #5fd4d6);
  --on-accent: light-dark(#fff, #141618);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  flex-direction: column;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* The status bar and the home indicator show where insets are emulated. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  overflow: hidden;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41';
  text-size-adjust: none;
  top: 0;
  left: 24px;
  height: env(safe-area-inset-top);
  color: #ddd;
  font:
    600 14px / env(safe-area-inset-top) system-ui,
    sans-serif;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 56px);
  width: 112px;
  height: min(4px, env(safe-area-inset-bottom));
  border-radius: 2px;
  background: #ddd;
}

.panel {
  box-sizing: border-box;
  height: 45vh;
  padding: 12px;
  overflow-y: auto;
  background: var(--backdrop);
}

.panel > div {
  columns: 290px;
  column-gap: 12px;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--surface);
  break-inside: avoid;
}

.panel-handle {
  position: fixed;
  top: 30%;
  right: 0;
  width: 12px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: var(--muted);
  opacity: 0.35;
  cursor: pointer;
}

.desktop {
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding-left: 24px;
  background: var(--backdrop);
}

.desktop #root {
  flex: none;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#212529, #495057);
  border-radius: 28px;
  background: var(--surface);
}

.desktop #panel {
  flex: 0 1 940px;
}

.desktop .panel {
  height: min(884px, 100vh - 8px);
}

.home-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
  background: var(--backdrop);
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  max-height: 85%;
  margin: auto auto 0;
  padding: 20px 20px calc(20px + env(safe-area-inset-bottom));
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}

.system-sheet[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 45%);
}

/* A browser scrolls a clipped container to reveal an element that is still
   sliding in, which would leave a sheet displaced. A phone does not. */
[role='dialog'],
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* In a browser, gesture-handler turns touch scrolling off over a drag source.
   On a phone the list scrolls until the drag starts. */
[data-testid='grid-pager'] * {
  touch-action: pan-x pan-y !important;
}

[data-testid='new-tile-strip'] *,
[data-testid='floating-shelf-items'] * {
  touch-action: pan-x !important;
}

[data-testid='shelf-row'] {
  touch-action: pan-y !important;
}

/* A browser would drag a thumbnail, or open its menu, in place of the item. */
#root img {
  pointer-events: none;
}

/* A phone's text input has no focus ring and no intrinsic minimum width. */
#root :is(input, textarea) {
  min-width: 0;
  outline: none;
}
