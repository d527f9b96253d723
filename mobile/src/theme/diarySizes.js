export const diarySizes = {
  logTileMinWidth: 68,
  logTileHeight: 116,
  railWidth: 2,
  swipeActionWidth: 72,
  statusDecoration: 170,
  /** The pinned safety banner scrolls once it is taller than this share of the window. */
  bannerMaxHeightRatio: 0.3,
};
