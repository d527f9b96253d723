html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field; the app draws its own. */
input,
textarea {
  outline: none;
}

.preview-notification {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #e5e7eb;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #111827;
  font:
    15px/20px system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
}

.preview-notification strong {
  display: block;
}

.loading {
  margin: auto;
  padding: 32px;
  color: #64748b;
  font: 15px system-ui;
  text-align: center;
}

.demo-panel {
  position: fixed;
  top: 12px;
  right: 12px;
  z-index: 1;
  box-sizing: border-box;
  max-width: 250px;
  padding: 12px 16px;
  border-radius: 18px;
  background: #1e293b;
  color: #f8fafc;
  font:
    14px/1.45 PlusJakartaSans_500Medium,
    sans-serif;
}

.demo-panel summary,
.demo-panel strong,
.demo-panel a {
  color: inherit;
  font-family: PlusJakartaSans_700Bold, sans-serif;
  font-weight: normal;
  cursor: pointer;
}

.demo-panel code {
  color: #5eead4;
  font-size: 18px;
  user-select: all;
}

.demo-panel p {
  margin: 10px 0 2px;
  color: #a3b1c6;
  overflow-wrap: anywhere;
}

.demo-panel button {
  display: grid;
  width: 100%;
  margin-top: 8px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #334155;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.demo-panel button:hover {
  background: #6d28d9;
}

.beside-phone {
  display: none;
}

/* A desktop window shows the app at a phone's width. The transform keeps dialogs inside it. */
@media (min-width: 1000px) {
  html {
    overflow: hidden;
    background: #0b0f1a;
  }

  body {
    width: 412px;
    margin: auto;
    overflow: visible;
    transform: translate(0);
  }

  #root {
    overflow: hidden;
    box-shadow: 0 0 0 1px #273349;
  }

  .demo-panel {
    display: block;
    top: 24px;
    right: -274px;
    width: 250px;
  }
}
