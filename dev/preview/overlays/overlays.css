.system-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding-top: 56px;
  background: rgb(0 0 0 / 45%);
}
.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 18px 16px 34px;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #111;
  font-size: 14px;
  line-height: 20px;
  text-align: center;
}
.system-sheet h2 {
  font:
    16px/22px NotoSans_600SemiBold,
    sans-serif;
}
.system-content {
  min-height: 0;
  overflow-y: auto;
}
.system-actions {
  display: flex;
  gap: 8px;
}
.system-actions > * {
  flex: 1;
  padding: 13px 8px;
  border-radius: 12px;
  background: #fff;
  color: #0a66b7;
  cursor: pointer;
  font-family: NotoSans_600SemiBold, sans-serif;
}
