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
