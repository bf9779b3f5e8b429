.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #d9dee7;
  color: #1b2740;
  font:
    13px/18px NotoSans_400Regular,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  overflow: clip;
  isolation: isolate;
  background: #11151c;
}
.phone-app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  user-select: none;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone-app :is(input, textarea) {
  outline: none;
}

/* Black on a light screen, and white on a dark one. */
.phone-status-bar,
.phone-home-indicator {
  position: absolute;
  backdrop-filter: grayscale(1) brightness(0.8) invert(1) contrast(100);
  pointer-events: none;
}
.phone-status-bar {
  inset: 0 28px auto;
  mask:
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='40' height='14'><text y='12' font-family='Noto Sans,sans-serif' font-size='14' font-weight='600'>9:41</text></svg>")
      left no-repeat,
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='50' height='12'><path d='M0 8h3v4H0zM4.5 5.5h3V12h-3zM9 3h3v9H9zM13.5 0h3v12h-3zM48 4h1.5v4H48z'/><rect x='25.5' y='.5' width='21' height='11' rx='3' fill='none' stroke='black'/><rect x='27.5' y='2.5' width='17' height='7' rx='1.5'/></svg>")
      right no-repeat;
}
.phone-home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}

@media (min-width: 760px) {
  .phone {
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #11151c,
      0 24px 60px rgb(27 39 64 / 35%);
  }
}
