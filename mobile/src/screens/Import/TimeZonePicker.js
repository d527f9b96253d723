import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { TextField } from '../../components/TextField';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { useTheme } from '../../theme';
import { getTimeZoneLabel, listTimeZones, searchTimeZones } from './timeZones';

/** Fills the screen. Going back closes the picker and leaves the screen under it in place. */
export function TimeZonePicker({ selectedName, onSelect, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spacing } = useTheme();
  const bottomClearance = useBottomClearance();
  const phoneTimeZone = useTimeZone();
  const [query, setQuery] = useState('');
  const timeZones = useMemo(() => listTimeZones(), []);
  usePreventRemove(true, onClose);

  const visibleTimeZones = query.trim()
    ? searchTimeZones(timeZones, query)
    : [
        { name: phoneTimeZone, details: [t('imports.timeZone.phone')] },
        ...timeZones.filter(({ name }) => name === selectedName && name !== phoneTimeZone),
        ...timeZones.filter(({ name }) => name !== selectedName && name !== phoneTimeZone),
      ];

  const header = (
    <>
      <StackHeading title={t('imports.timeZone.title')} subtitle={t('imports.timeZone.subtitle')} />
      <TextField
        isLabelHidden
        icon="search"
        label={t('imports.timeZone.search')}
        placeholder={t('imports.timeZone.search')}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        // A new search starts at the top of its results.
        key={query}
        data={visibleTimeZones}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        renderScrollComponent={KeyboardAwareScrollView}
        contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: bottomClearance }}
        renderItem={({ item: { name, details } }) => (
          <ChoiceRow
            title={getTimeZoneLabel(name)}
            subtitle={format.joinDetails(details)}
            isSelected={name === selectedName}
            onPress={() => (name === selectedName ? onClose() : onSelect(name))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="globe-outline"
            title={t('imports.timeZone.noMatchTitle')}
            message={t('imports.timeZone.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}
