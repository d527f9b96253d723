import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisplayNameField } from '../../components/DisplayNameField';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { useDisplayNameForm } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const form = useDisplayNameForm();
  const signOut = useSession((state) => state.signOut);

  return (
    // The offset keeps the button under the field clear of the keyboard.
    <Screen bottomOffset={sizes.control * 2}>
      <EmptyState
        icon="material:hand-wave-outline"
        title={t('signIn.nameTitle')}
        message={t('signIn.nameMessage')}
      />
      <Card>
        <ErrorNotice error={form.error} />
        <DisplayNameField form={form} autoFocus />
        <Button label={t('common.continue')} isLoading={form.isSaving} onPress={form.saveName} />
      </Card>
      <Button variant="text" label={t('signIn.switchAccount')} onPress={() => signOut()} />
    </Screen>
  );
}
