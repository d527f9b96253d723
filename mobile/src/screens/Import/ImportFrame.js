import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';

export function ImportFrame({ child, footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeading title={t('imports.title')} subtitle={child.name} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
