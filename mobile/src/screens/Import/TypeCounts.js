import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { ENTRY_TYPES } from '../../domain/entryDefaults';
import { useFormat } from '../../hooks/useFormat';
import { entryIcons } from '../../theme';

export function TypeCounts({ countsByType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const types = ENTRY_TYPES.filter((type) => countsByType[type] > 0);
  if (types.length === 0) return null;

  return (
    <RowGroup>
      {types.map((type) => (
        <Row
          key={type}
          accessible
          icon={entryIcons[type]}
          iconColor={type}
          title={t(`imports.type.${type}`)}
          subtitle={type === 'note' && t('imports.preview.notesExplanation')}
          trailing={
            <Typography variant="cardTitle" isTabular>
              {format.formatNumber(countsByType[type])}
            </Typography>
          }
        />
      ))}
    </RowGroup>
  );
}
