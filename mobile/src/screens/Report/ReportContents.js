import { useTranslation } from 'react-i18next';

import { buildCharts } from '../../components/charts/metrics';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SAFETY_ICON } from '../../components/SafetyBanner';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { hasTotals } from '../../domain/report';
import { useFormat } from '../../hooks/useFormat';
import { entryIcons } from '../../theme';

/** Says what the PDF will hold, before the user sends it anywhere. */
export function ReportContents({ child, report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const doseCount = report.doses.length;
  const loggedDayCount = report.days.filter(hasTotals).length;
  const chartTitles = buildCharts(report.days, { t, format })
    .filter((chart) => !chart.isEmpty)
    .map((chart) => chart.title);

  return (
    <Section title={t('report.contentsTitle')}>
      <RowGroup>
        <Row
          icon={SAFETY_ICON}
          iconColor="safety"
          title={child.safetyNotes ? t('report.allergiesAndNotes') : t('report.allergies')}
          subtitle={format.formatList(child.allergies) || t('common.noAllergies')}
        />
        <Row
          icon={entryIcons.med}
          iconColor="med"
          title={t('report.medicines')}
          subtitle={
            doseCount > 0 ? t('report.doseCount', { count: doseCount }) : t('report.noDoses')
          }
        />
        <Row
          icon="calendar-outline"
          iconColor="diaper"
          title={t('report.dailyTotals')}
          subtitle={
            loggedDayCount > 0
              ? t('report.loggedDayCount', { count: loggedDayCount })
              : t('report.noTotals')
          }
        />
        {chartTitles.length > 0 && (
          <Row
            icon="stats-chart"
            title={t('report.charts')}
            subtitle={format.joinDetails(chartTitles)}
          />
        )}
      </RowGroup>
      <Typography variant="secondary" color="textSecondary">
        {t('report.privacyNote')}
      </Typography>
    </Section>
  );
}
