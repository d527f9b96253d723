import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isConnectionError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { useArePasskeysAvailable, usePasskeySignIn, useRequestCode } from '../../hooks/useSignIn';
import { useHasPendingInvite } from '../../navigation/inviteLink';
import { useTheme } from '../../theme';
import { BrandIntroduction } from './BrandIntroduction';

// Only catches slips. The server decides what an address is, international ones included.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function createEmailSchema(t) {
  const email = z.string().trim().toLowerCase().min(1, t('signIn.emailRequired'));
  return z.object({ email: email.regex(EMAIL_PATTERN, t('signIn.emailInvalid')) });
}

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const isExpired = useSession((state) => state.isExpired);
  const hasPendingInvite = useHasPendingInvite();
  const arePasskeysAvailable = useArePasskeysAvailable();
  const requestCode = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    passkeySignIn.reset();
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: ({ field }) => {
        if (field === 'email') setError('email', { message: t('signIn.emailInvalid') });
      },
    });
  });
  const signInWithPasskey = () => {
    requestCode.reset();
    passkeySignIn.mutate();
  };

  const requestError = requestCode.error?.field === 'email' ? null : requestCode.error;
  const canRetry = isConnectionError(requestError) || requestError?.code === 'mail_unavailable';
  const idleLabel = canRetry ? t('common.tryAgain') : t('signIn.sendCode');
  return (
    // The offset keeps the button under the field clear of the keyboard.
    <Screen bottomOffset={sizes.control * 2}>
      <BrandIntroduction />
      {isExpired && <Notice icon="shield-checkmark-outline" message={t('signIn.sessionExpired')} />}
      {hasPendingInvite && <Notice icon="key-outline" message={t('people.join.signInFirst')} />}
      <Card>
        <ErrorNotice error={requestError ?? passkeySignIn.error} />
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <Button
          label={requestCode.isPending ? t('signIn.sendingCode') : idleLabel}
          isLoading={requestCode.isPending}
          onPress={sendCode}
        />
        {arePasskeysAvailable && (
          <Button
            variant="secondary"
            icon="finger-print"
            label={t('signIn.usePasskey')}
            isLoading={passkeySignIn.isPending}
            onPress={signInWithPasskey}
          />
        )}
      </Card>
    </Screen>
  );
}
