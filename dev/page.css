@font-face {
  font-family: PretendardStd-Regular;
  src: url('../src/app/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../src/app/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../src/app/assets/fonts/PretendardStd-Bold.otf');
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#e9eaec, #111213);
  --ground: light-dark(#ffffff, #1f2021);
  --text: light-dark(#17181a, #f5f5f6);
  --muted: light-dark(#5c5f64, #a9acb1);
  --accent: light-dark(#00756f, #4fd6cd);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--text);
  font:
    15px/1.4 PretendardStd-Regular,
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
}

.phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: var(--ground);
}
.app:not([hidden]) {
  display: contents;
}
.phone > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* A covered screen keeps its layout, as on a phone. Its lists would otherwise measure 0 and draw every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An input's underline shows its focus, as on a phone. */
.phone :is(input, textarea) {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}
.phone select {
  cursor: pointer;
  font: inherit;
}
.phone option {
  background: var(--ground);
}

.wall-time {
  position: relative;
}
.wall-time input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-bottom: 1px solid var(--accent);
  background: var(--ground);
  color: inherit;
  font: inherit;
  opacity: 0;
  cursor: pointer;
}
.wall-time input:focus-within {
  opacity: 1;
}

.dev-panel {
  display: none;
}

@media (width >= 600px) {
  #root {
    gap: 24px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
  }
  .dev-panel {
    display: grid;
    gap: 8px;
    width: 170px;
    font-size: 13px;
  }
  .dev-panel h2 {
    margin: 12px 0 0;
    color: var(--muted);
    font: inherit;
  }
  .dev-panel button {
    padding: 12px;
    border: 0;
    border-radius: 10px;
    background: var(--ground);
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  .dev-panel button[aria-pressed='true'] {
    background: var(--text);
    color: var(--ground);
  }
}
