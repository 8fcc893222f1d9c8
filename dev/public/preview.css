/* Removes what a browser draws and a phone does not. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
#root {
  overflow: clip;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
[dir='auto'] {
  word-break: keep-all;
}

/* Approximates the system's large-text setting. react-native-web marks each root text node with `dir`. */
[data-text-size='large'] [dir='auto']:not([role='tablist'] *, [data-testid='month-grid'] *) {
  zoom: 1.25;
}

.time-picker {
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  font: 600 17px Pretendard;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9e4dc;
  color: #26211c;
  font: 14px/1.5 Pretendard;
}
.phone {
  box-sizing: border-box;
  width: 390px;
  height: min(844px, 100vh - 32px);
  padding: 28px 0 16px;
  overflow: hidden;
  border-radius: 44px;
  box-shadow:
    0 0 0 1px #d8d1c5,
    0 24px 60px rgb(38 33 28 / 16%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.controls {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 250px;
  max-height: 100vh;
  overflow-y: auto;
}
.controls h1,
.controls p {
  margin: 0;
}
.controls p,
.controls label {
  display: grid;
  gap: 2px;
  color: #5d564d;
  font-size: 13px;
}
.controls :is(button, select, input, a) {
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: #fbf9f5;
  color: #26211c;
  font: 600 14px Pretendard;
  text-decoration: none;
  cursor: pointer;
}
.controls a {
  text-align: center;
}
