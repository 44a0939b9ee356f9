@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input or a sheet. */
[aria-modal] *,
input,
textarea {
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0, and a page cannot set it. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The filter draws a bar white on a dark background and black on a light one. */
.system-bar {
  position: fixed;
  z-index: 100000;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.status-bar {
  inset: 17px 26px auto 34px;
  height: 14px;
  mask:
    url('./statusBarLeft.svg') left no-repeat,
    url('./statusBarRight.svg') right no-repeat;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}
