import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { isConnectionError } from '../../api/ApiError';
import limits from '../../api/limits.json';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldMessage } from '../../components/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { createUseStyles, useTheme } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const { backButton } = useAdapters();
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState(null);
  const [resendCount, setResendCount] = useState(0);

  useEffect(() => backButton.addListener(onBack), [backButton, onBack]);

  const submitCode = (enteredCode) => {
    if (enteredCode.length < limits.signInCodeLength) {
      setCodeError(t('signIn.codeIncomplete'));
      return;
    }
    requestCode.reset();
    const clearRefusedCode = (error) => {
      if (error.code !== 'invalid_code') return;
      setCode('');
      setCodeError(t('errors.invalid_code'));
    };
    verifyCode.mutate({ email, code: enteredCode }, { onError: clearRefusedCode });
  };
  const changeCode = (newCode) => {
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    setCodeError(null);
    if (newCode.length === limits.signInCodeLength) submitCode(newCode);
  };
  const resendCode = () => {
    verifyCode.reset();
    setCode('');
    setCodeError(null);
    requestCode.mutate(email, { onSuccess: () => setResendCount((count) => count + 1) });
  };

  const verifyError = verifyCode.error?.code === 'invalid_code' ? null : verifyCode.error;
  const idleLabel = isConnectionError(verifyError) ? t('common.tryAgain') : t('signIn.verify');
  return (
    <Screen
      header={<IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      // Keeps the message and the button under the boxes clear of the keyboard.
      bottomOffset={sizes.control * 3}
    >
      <View style={styles.introduction}>
        <IconTile icon="mail-unread-outline" size="xl" isRound />
        <Typography variant="title" align="center" role="heading">
          {t('signIn.codeTitle')}
        </Typography>
        <View style={styles.address}>
          <Typography color="textSecondary" align="center">
            {t('signIn.codeSentTo')}
          </Typography>
          <Typography variant="rowTitle" align="center">
            {email}
          </Typography>
        </View>
      </View>
      <CodeInput code={code} hasError={!!codeError} onChange={changeCode} />
      <FieldMessage
        error={codeError}
        hint={resendCount > 0 ? t('signIn.codeResent') : t('signIn.codeHint')}
      />
      <ErrorNotice error={verifyError ?? requestCode.error} />
      <Button
        label={verifyCode.isPending ? t('signIn.verifying') : idleLabel}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton key={resendCount} isLoading={requestCode.isPending} onPress={resendCode} />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={onBack} />
      </View>
    </Screen>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  address: { alignSelf: 'stretch' },
}));
