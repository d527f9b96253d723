/** The end-to-end tests listen for this event to read what was shared. */
function dispatchShareEvent(detail) {
  window.dispatchEvent(new CustomEvent('preview:share', { detail }));
}

export const share = {
  async shareText(message) {
    dispatchShareEvent({ kind: 'text', message });
    window.alert(`A phone opens its share sheet with this text:\n\n${message}`);
  },

  async shareFile({ fileName, mimeType, text }) {
    dispatchShareEvent({ kind: 'file', fileName, mimeType, text });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async sharePdf({ fileName, html }) {
    dispatchShareEvent({ kind: 'pdf', fileName, html });
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.addEventListener('load', () => {
      frame.contentWindow.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow.print();
    });
    document.body.append(frame);
  },
};
