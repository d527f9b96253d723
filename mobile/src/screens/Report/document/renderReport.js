import { buildCharts } from '../../../components/charts/metrics';
import { toDateKey } from '../../../domain/days';
import { reportColors, reportCss } from '../../../theme/reportStyles';
import { html, renderStyleSheet } from './html';
import { renderBarCharts, renderSleepStrip } from './renderCharts';
import { NO_VALUE, renderDailyTotals, renderDoseLog, renderMedicines } from './renderTables';

function renderHeader(child, range, { t, format, now, timeZone }) {
  const born = t('report.document.born', { date: format.formatBirthDate(child.birthDate) });
  return html`<header>
    <div>
      <p class="label accent">${t('report.document.title')}</p>
      <h1><bdi>${child.name}</bdi></h1>
      <p>${format.joinDetails([born, format.formatAge(child.birthDate, now)])}</p>
    </div>
    <div>
      <p><strong>${format.formatDateRange(range)}</strong></p>
      <p class="muted">${t('report.document.created', { date: format.formatDate(now) })}</p>
      <p class="muted">${t('report.document.timeZone', { timeZone })}</p>
    </div>
  </header>`;
}

function renderSafety({ allergies, safetyNotes }, { t, format }) {
  const notes = html`<p class="label">${t('report.safetyNotes')}</p>
    <p class="user-text">${safetyNotes}</p>`;
  return html`<div class="safety">
    <p class="label">${t('report.allergies')}</p>
    <p><strong>${format.formatList(allergies) || t('common.noAllergies')}</strong></p>
    ${Boolean(safetyNotes) && notes}
  </div>`;
}

function renderAverage(chart, { t }) {
  const hasAverage = chart.average !== null;
  const caption = hasAverage
    ? t('report.document.averageOver', { count: chart.averageDayCount })
    : t('report.document.noAverage');
  return html`<div>
    <p class="label" style="color: ${reportColors[chart.color]}">${chart.title}</p>
    <strong>${hasAverage ? chart.formatValue(chart.average) : NO_VALUE}</strong>
    <p class="muted">${caption}</p>
  </div>`;
}

/**
 * Returns the argument of `share.sharePdf`: a self-contained document that loads nothing.
 * @param {ReturnType<import('../../../domain/report').buildReport>} report
 * @param {{t: Function, format: object, getAuthorName: Function, now: number, timeZone: string}} context
 */
export function renderReport(child, { range, days, doses }, context) {
  const { t, format } = context;
  const charts = buildCharts(days, context);
  const title = t('report.fileName', {
    name: child.name,
    firstDay: toDateKey(range.start),
    lastDay: toDateKey(range.end - 1),
  });

  const document = html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStyleSheet(reportCss)}
      </head>
      <body>
        ${renderHeader(child, range, context)} ${renderSafety(child, context)}
        <div class="averages">${charts.map((chart) => renderAverage(chart, context))}</div>
        ${renderMedicines(doses, context)} ${renderBarCharts(charts, days, context)}
        ${renderSleepStrip(days, context)} ${renderDailyTotals(child, days, charts, context)}
        ${renderDoseLog(child, doses, context)}
        <footer class="muted">${t('report.document.method')}</footer>
      </body>
    </html>`;
  return { fileName: `${title}.pdf`, html: document.source };
}
