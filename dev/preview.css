:root {
  color-scheme: light dark;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}

.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dde1e7, #2a2d34);
}

.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 24px);
  border-radius: 40px;
}

.dev-panel {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
  font:
    14px/1.4 Inter-Medium,
    sans-serif;
}

.dev-panel h2 {
  margin: 20px 0 8px;
  font:
    15px Inter-Bold,
    sans-serif;
}

.dev-panel button,
.dev-panel select {
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: Canvas;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dev-panel label {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding: 3px 0;
}

.hint {
  margin: 0 0 8px;
  font-variant-numeric: tabular-nums;
}

.live-activity {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #16181d;
  color: #f3f4f6;
}

.live-activity strong {
  font:
    30px Inter-ExtraBold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.date-picker {
  padding: 14px;
  border: 1px solid light-dark(#e3e7ed, #2f343f);
  border-radius: 14px;
  background: transparent;
  font:
    20px Inter-SemiBold,
    sans-serif;
}
