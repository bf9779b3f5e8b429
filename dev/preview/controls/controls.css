.panel {
  width: 300px;
  max-height: min(862px, 100vh - 30px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
}
.panel h1 {
  font:
    17px/24px NotoSans_700Bold,
    sans-serif;
}
.panel > p {
  margin-bottom: 12px;
  color: #5c677d;
}
.panel details {
  border-top: 1px solid #dce2eb;
}
.panel summary {
  padding: 10px 0;
  cursor: pointer;
  font-family: NotoSans_600SemiBold, sans-serif;
}
.panel-controls {
  display: grid;
  gap: 8px;
  padding-bottom: 14px;
}
.panel-controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 26px;
}
.panel-controls input {
  width: 16px;
  height: 16px;
  accent-color: #0a66b7;
}
.panel-controls select {
  max-width: 160px;
  padding: 5px 6px;
  border-radius: 8px;
  background: #ebeff5;
}
.panel-controls button {
  padding: 7px 10px;
  border-radius: 8px;
  background: #e4f0fb;
  color: #0a66b7;
  font-family: NotoSans_600SemiBold, sans-serif;
}
.panel-controls button:hover {
  background: #d3e6f8;
}
.panel-controls p {
  color: #5c677d;
}
.panel-toggle {
  display: none;
}

@media (max-width: 759px) {
  .panel {
    position: fixed;
    inset: 24px 8px auto;
    width: auto;
    box-shadow: 0 12px 40px rgb(0 0 0 / 35%);
  }
  .panel[data-open='false'] {
    display: none;
  }
  .panel-toggle {
    position: fixed;
    top: 0;
    display: block;
    padding: 1px 12px;
    border-radius: 0 0 10px 10px;
    background: #11151c;
    color: #fff;
    font-size: 11px;
  }
}
