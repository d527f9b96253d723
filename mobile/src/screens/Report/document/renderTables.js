import { hasTotals, mergeEmptyDays, summarizeDoses } from '../../../domain/report';
import { html } from './html';

export const NO_VALUE = '–';

const DOSE_COLUMNS = ['day', 'time', 'medicine', 'dose', 'givenBy'];

/** The title and the child's name are in the head, which repeats on each printed page. */
function renderTable({ className, title, childName, headings, rows }) {
  return html`<section>
    <table class="${className}">
      <colgroup>
        ${headings.map(() => html`<col />`)}
      </colgroup>
      <thead>
        <tr>
          <th class="title" colspan="${headings.length}">
            <h2>${title}</h2>
            <bdi>${childName}</bdi>
          </th>
        </tr>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

function renderRow(cells) {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

function renderDoseSummary({ lastDose, count }, { t, format }) {
  const details = format.joinDetails([
    t('report.doseCount', { count }),
    t('report.document.lastDose', { date: format.formatDate(lastDose.givenAt) }),
  ]);
  return html`<li>
    <strong><bdi>${lastDose.name}</bdi></strong> <span class="muted">${details}</span>
  </li>`;
}

function renderDoseRow(dose, { t, format, getAuthorName }) {
  const name = getAuthorName(dose.record);
  // A home note's text is addressed to the caregiver and is often not about the dose.
  const text = dose.isAtHome ? null : dose.record.data.text;
  return renderRow([
    format.formatDate(dose.givenAt),
    format.formatTime(dose.givenAt),
    [dose.name, text && html`<div class="muted user-text">${text}</div>`],
    dose.dose || NO_VALUE,
    dose.isAtHome ? t('report.document.atHome', { name }) : name,
  ]);
}

export function renderMedicines(doses, context) {
  const { t } = context;
  const items = summarizeDoses(doses).map((summary) => renderDoseSummary(summary, context));
  return html`<section>
    <h2>${t('report.medicines')}</h2>
    ${
      items.length > 0
        ? html`<ul>
            ${items}
          </ul>`
        : html`<p class="muted">${t('report.noDoses')}</p>`
    }
  </section>`;
}

export function renderDoseLog(child, doses, context) {
  const { t } = context;
  if (doses.length === 0) return null;
  return renderTable({
    className: 'doses',
    title: t('report.document.doseLog'),
    childName: child.name,
    headings: DOSE_COLUMNS.map((column) => t(`report.document.column.${column}`)),
    rows: doses.map((dose) => renderDoseRow(dose, context)),
  });
}

function renderTotalsRow(day, charts, { t, format }) {
  if (!hasTotals(day)) {
    const text = t('patterns.dayValue', {
      day: format.formatDateRange(day),
      value: t('patterns.nothingLogged'),
    });
    return html`<tr>
      <td class="muted" colspan="7">${text}</td>
    </tr>`;
  }
  const { totals } = day;
  const dayText = format.formatShortDay(day.start);
  return renderRow([
    day.isToday ? t('report.document.daySoFar', { day: dayText }) : dayText,
    ...charts.map(({ totalKey, formatValue }) =>
      totals[totalKey] > 0 ? formatValue(totals[totalKey]) : NO_VALUE,
    ),
    ...[totals.wetCount, totals.dirtyCount].map((count) =>
      totals.diaperCount > 0 ? count : NO_VALUE,
    ),
  ]);
}

export function renderDailyTotals(child, days, charts, context) {
  const { t } = context;
  return renderTable({
    className: 'totals',
    title: t('report.dailyTotals'),
    childName: child.name,
    headings: [
      t('report.document.column.day'),
      ...charts.map((chart) => chart.title),
      t('report.document.column.wet'),
      t('report.document.column.dirty'),
    ],
    rows: mergeEmptyDays(days).map((day) => renderTotalsRow(day, charts, context)),
  });
}
