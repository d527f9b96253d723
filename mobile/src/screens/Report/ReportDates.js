import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { Notice } from '../../components/Notice';
import { PillGroup } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getDayOffset } from '../../domain/days';
import { changeReportDate, getRecentReportDates } from '../../domain/report';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToday } from '../../hooks/useNow';

const YEAR_DAY_COUNT = 365;
const PRESET_DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT];
const COMPACT_PRESET_DAY_COUNTS = [7, 30, YEAR_DAY_COUNT];

export function ReportDates({ dates, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const dayCounts = useIsCompact() ? COMPACT_PRESET_DAY_COUNTS : PRESET_DAY_COUNTS;
  const [adjustment, setAdjustment] = useState(null);
  const adjustmentMessage = adjustment && t(`report.adjustment.${adjustment}`);
  useAnnouncement(adjustmentMessage);

  const presets = dayCounts.map((count) => ({
    value: count,
    label: count === YEAR_DAY_COUNT ? t('report.lastYear') : t('patterns.dayCount', { count }),
  }));
  const presetDayCount =
    dates.lastDay === today.start ? getDayOffset(dates.firstDay, dates.lastDay) + 1 : null;

  function applyPreset(dayCount) {
    setAdjustment(null);
    onChange(getRecentReportDates(dayCount, today.start));
  }

  function applyDate(field, date) {
    const change = changeReportDate(dates, field, date.getTime(), today.start);
    setAdjustment(change.adjustment);
    onChange(change.dates);
  }

  return (
    <Section title={t('report.datesTitle')}>
      <PillGroup
        label={t('report.datesTitle')}
        options={presets}
        value={presetDayCount}
        onChange={applyPreset}
      />
      <RowGroup>
        {['firstDay', 'lastDay'].map((field) => (
          <Row
            key={field}
            title={t(`report.dateField.${field}`)}
            control={
              <DateTimePicker
                mode="date"
                value={new Date(dates[field])}
                label={format.formatDate(dates[field])}
                maximumDate={new Date(today.end - 1)}
                accessibilityLabel={t(`report.dateField.${field}`)}
                onChange={(date) => applyDate(field, date)}
              />
            }
          />
        ))}
      </RowGroup>
      {adjustmentMessage && <Notice message={adjustmentMessage} />}
    </Section>
  );
}
