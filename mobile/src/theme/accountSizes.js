export const accountSizes = {
  taglineMaxWidth: 270,
  codeBoxHeight: 60,
  caret: { width: 2, height: 24 },
  toggleTrack: { width: 46, height: 28 },
  toggleThumb: 22,
  // iOS sends no touches to a view that is fully transparent, and the paste menu needs them.
  hiddenInputOpacity: 0.02,
};
