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
  background: #f5f7fa;
}
.phone-app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone-app :is(input, textarea) {
  outline: none;
}

.phone-status-bar,
.phone-home-indicator {
  position: absolute;
  color: #e6e6e6;
  mix-blend-mode: difference;
  pointer-events: none;
}
.phone-status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px;
  font:
    14px NotoSans_600SemiBold,
    sans-serif;
}
.phone-home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

@media (min-width: 760px) {
  .phone {
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #11151c,
      0 24px 60px rgb(27 39 64 / 35%);
  }
}
