import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

const PAGE_SIZE = 25;

export function SkippedRows({ rows }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return null;

  return (
    <Section title={t('imports.skipped.title', { count: rows.length })}>
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ line, reason, value }) => (
          <Row
            key={line}
            accessible
            title={t('imports.skipped.line', { line })}
            subtitle={t(`imports.skipped.reason.${reason}`, { value })}
          />
        ))}
      </RowGroup>
      {rows.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('imports.skipped.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
