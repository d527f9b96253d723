import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCircles';
import { usePreferences } from '../../hooks/usePreferences';
import { useUpdateProfile } from '../../hooks/useProfile';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { PreferenceRow } from './PreferenceRow';

function UnitRow() {
  const { t } = useTranslation();
  const savedUnit = useCurrentUser().unit;
  const updateProfile = useUpdateProfile();
  const unit = updateProfile.isPending ? updateProfile.variables.unit : savedUnit;
  const saveUnit = (newUnit) =>
    updateProfile.mutate(
      { unit: newUnit },
      { onSuccess: () => announceDone(t), onError: (error) => showErrorToast(t, error) },
    );
  return (
    <PreferenceRow
      icon="beaker-outline"
      iconColor="feed"
      title={t('settings.unit.title')}
      valueLabel={t(`settings.unit.${unit}`)}
      options={[
        { value: 'ml', title: t('settings.unit.mlName') },
        { value: 'oz', title: t('settings.unit.ozName') },
      ]}
      value={unit}
      onChange={saveUnit}
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const appearance = usePreferences((state) => state.appearance);
  const setAppearance = usePreferences((state) => state.setAppearance);
  return (
    <PreferenceRow
      icon="contrast"
      title={t('settings.appearance.title')}
      valueLabel={t(`settings.appearance.${appearance}`)}
      options={[
        {
          value: 'system',
          title: t('settings.appearance.system'),
          subtitle: t('settings.followsPhone'),
        },
        { value: 'light', title: t('settings.appearance.light') },
        { value: 'dark', title: t('settings.appearance.dark') },
      ]}
      value={appearance}
      onChange={setAppearance}
    />
  );
}

function LanguageRow() {
  const { t, i18n } = useTranslation();
  const language = usePreferences((state) => state.language);
  const setLanguage = usePreferences((state) => state.setLanguage);
  return (
    <PreferenceRow
      icon="language"
      iconColor="diaper"
      title={t('settings.language.title')}
      valueLabel={LANGUAGE_NAMES[i18n.language]}
      options={[
        {
          value: 'system',
          title: t('settings.language.system'),
          subtitle: t('settings.followsPhone'),
        },
        ...Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title })),
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <UnitRow />
        <AppearanceRow />
        <LanguageRow />
      </RowGroup>
    </Section>
  );
}
