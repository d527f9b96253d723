export const chartSizes = {
  plotHeight: 72,
  densePlotHeight: 96,
  valueLabelHeight: 22,
  axisWidth: 36,
  axisLabelWidth: 76,
  barRadius: 6,
  denseBarRadius: 2.5,
  minBarHeight: 3,
  gapHeight: 2,
  stripRowHeight: 19,
  denseStripRowHeight: 7,
  averageDash: '4 4',
};

export const chartOpacities = { bar: 0.45, printedBar: 0.7, track: 0.14, guide: 0.25 };

/** Labels sit in fixed columns. The selected day repeats their values at the full text size. */
export const CHART_MAX_FONT_SCALE = 1.15;
