import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { formatInviteCode, parseInviteCode } from '../../domain/inviteCode';
import { useRedeemInvite } from '../../hooks/useInvites';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOpenChild } from '../../hooks/useSelectedChild';
import { createUseStyles } from '../../theme';

function createCodeSchema(t) {
  const message = t('people.join.incomplete', { count: limits.inviteCodeLength });
  return z.object({ code: z.string().transform(parseInviteCode).refine(Boolean, message) });
}

export function JoinForm({ initialCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const openChild = useOpenChild();
  const redemption = useRedeemInvite();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: initialCode ? formatInviteCode(initialCode) : '' },
    resolver: zodResolver(createCodeSchema(t)),
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const isInviteInvalid = redemption.error?.code === 'invite_invalid';

  const changeText = (text) => {
    const code = parseInviteCode(text);
    if (redemption.isError) redemption.reset();
    onChange(code ? formatInviteCode(code) : text);
  };

  const pasteCode = async () => {
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (parseInviteCode(text)) changeText(text);
    else setError('code', { message: t('people.join.nothingToPaste') });
  };

  const openDiary = ({ childIds }) => {
    showToast({ message: t('people.join.joined') });
    if (childIds.length > 0) openChild(childIds[0]);
    else navigation.popTo('Tabs', { screen: 'Rooms' });
  };

  const submitCode = handleSubmit(({ code }) => {
    if (!redemption.isPending) redemption.mutate(code, { onSuccess: openDiary });
  });

  return (
    <Screen
      header={<StackHeading title={t('people.join.title')} />}
      footer={
        <>
          {!isInviteInvalid && <ErrorNotice error={redemption.error} />}
          <Button
            label={t('people.join.submit')}
            isLoading={redemption.isPending}
            onPress={submitCode}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <IconTile icon="key-outline" color="feed" size="xl" isRound />
        <Typography color="textSecondary" align="center">
          {initialCode ? t('people.join.linkIntroduction') : t('people.join.introduction')}
        </Typography>
      </View>
      <Card>
        <TextField
          ref={ref}
          label={t('people.join.codeLabel')}
          placeholder="···· ····"
          value={value}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          error={isInviteInvalid ? t('errors.invite_invalid') : fieldState.error?.message}
          autoFocus={!initialCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="join"
          // The code is already twice the body size, and any larger it would not fit the field.
          allowFontScaling={false}
          inputStyle={[styles.code, isCompact && styles.compactCode]}
        />
        {isInviteInvalid && (
          <Typography variant="secondary" color="textSecondary">
            {t('people.join.invalidHint', { count: limits.inviteValidDays })}
          </Typography>
        )}
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('people.join.paste')}
          onPress={pasteCode}
        />
      </Card>
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors, spacing, typography }) => ({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  code: { ...typography.code, lineHeight: undefined, color: colors.accent, textAlign: 'center' },
  compactCode: { fontSize: typography.title.fontSize, letterSpacing: spacing.xxs },
}));
