import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ChildAvatar } from '../../components/ChildAvatar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { canExport } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { useExportDiary } from '../../hooks/useExportDiary';
import { useTheme } from '../../theme';

function ExportRow({ child }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: exportDiary, isPending } = useExportDiary();
  return (
    <Row
      leading={<ChildAvatar child={child} size="sm" />}
      title={t('settings.deletion.export', { name: child.name })}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="share-outline" color="textSecondary" />
        )
      }
      disabled={isPending}
      onPress={() => exportDiary(child, { onError: (error) => showErrorToast(t, error) })}
    />
  );
}

/** Offers every diary that the user may export, archived ones included. */
export function ExportSection() {
  const { t } = useTranslation();
  const children = useCircles().data.children.filter(canExport);
  if (children.length === 0) return null;
  return (
    <Section title={t('settings.deletion.exportTitle')}>
      <RowGroup>
        {children.map((child) => (
          <ExportRow key={child.id} child={child} />
        ))}
      </RowGroup>
    </Section>
  );
}
