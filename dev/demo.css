html {
  background: #d9d5e5;
}

/* The transform makes the body the containing block of sheets, so they keep the phone's width. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

.demo-waiting,
.demo-panel {
  color: #1d035f;
  font:
    13px/18px Cairo_400Regular,
    sans-serif;
}

.demo-waiting {
  margin: auto;
}

.demo-panel {
  position: fixed;
  top: 96px;
  left: min(0px, calc(215px - 50vw));
}

.demo-panel summary {
  padding: 10px 0;
  border-radius: 0 6px 6px 0;
  background: #fcd34d;
  cursor: pointer;
  list-style: none;
  writing-mode: vertical-rl;
}

.demo-panel section {
  position: absolute;
  top: 0;
  left: 24px;
  display: grid;
  gap: 6px;
  width: 240px;
  max-height: calc(100vh - 140px);
  overflow-y: auto;
  padding: 4px 16px 16px;
  border-radius: 16px;
  background: #ffffff;
  box-shadow: 0 8px 32px #1d035f40;
}

.demo-panel h2 {
  margin: 12px 0 0;
  color: #6537c0;
  font-size: 12px;
  text-transform: uppercase;
}

.demo-panel p {
  margin: 0;
}

.demo-panel code,
.demo-panel p b {
  display: block;
  font-size: 15px;
}

.demo-panel button {
  display: flex;
  justify-content: space-between;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: #f1ecfd;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* A text field's container shows the focus, as it does on a phone. */
input:not([role='switch']),
textarea {
  outline: none;
}
