import { applyOpacity, lightColors } from './colors';

/** Paper is white whatever the phone's appearance. */
export const reportColors = lightColors;

/** In points. iOS takes the margin as a print option, Android from the `@page` rule. */
export const REPORT_PAGE_MARGIN = 40;

export const reportSizes = {
  plotHeight: 70,
  stripRowHeight: 14,
  stripMaxHeight: 150,
  barRadius: 2,
};

const { accent, card, input, safety, safetyBackground, safetyBorder, text, textSecondary, track } =
  reportColors;

export const reportCss = `
@page {
  margin: ${REPORT_PAGE_MARGIN}pt;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    color: ${textSecondary}; font: 12px sans-serif;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  color: ${text}; background: ${card}; overflow-wrap: anywhere;
  font: 13px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
  padding-bottom: 12px; border-bottom: 2px solid ${accent};
}
header > :last-child { flex: none; text-align: right; }
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; }
h2 { margin-bottom: 6px; font-size: 16px; break-after: avoid; }
h3 { font-size: 13px; }
section { margin-top: 16px; }
.label { font-size: 12px; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; }
.accent { color: ${accent}; }
.muted { color: ${textSecondary}; font-size: 12px; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
.unbroken { break-inside: avoid; }

.safety {
  margin-top: 14px; padding: 10px 14px; border: 1px solid ${safetyBorder}; border-radius: 10px;
  background: ${safetyBackground};
}
.safety .label { color: ${safety}; }
.safety strong { font-size: 15px; }
.safety p + .label { margin-top: 8px; }

.averages { display: flex; gap: 10px; margin-top: 14px; }
.averages > div { flex: 1; padding: 8px 12px; border-radius: 10px; background: ${input}; }
.averages strong { display: block; font-size: 19px; }

.charts { display: flex; flex-wrap: wrap; gap: 8px 12px; margin-bottom: 6px; }
figure { flex: 1 1 40%; break-inside: avoid; }
.plot { padding: 12px 14px 20px 38px; }
.plot.strip { padding: 2px 0 20px 68px; }
svg { display: block; overflow: visible; }
svg text { fill: ${textSecondary}; font-size: 12px; }
svg .guide { stroke: ${track}; stroke-width: 0.5; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 12px; }
tr { break-inside: avoid; }
th, td { padding: 3px 8px; text-align: left; vertical-align: top; }
th { color: ${textSecondary}; background: ${applyOpacity(accent, 0.08)}; }
th.title { padding: 0 0 6px; background: none; }
th.title h2 { display: inline; margin-right: 8px; color: ${text}; }
th.title bdi { font-weight: 400; }
td { border-bottom: 1px solid ${input}; }
.totals col:first-child { width: 28%; }
.totals col:nth-child(2) { width: 15%; }
.totals th + th, .totals td + td { text-align: right; }
.doses col:nth-child(1) { width: 20%; }
.doses col:nth-child(2) { width: 12%; }
.doses col:nth-child(3) { width: 32%; }
ul { padding: 0; list-style: none; }
li strong { margin-right: 6px; }
footer { margin-top: 16px; break-inside: avoid; }
`;
