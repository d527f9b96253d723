import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Heading } from './Heading';
import { IconButton } from './IconButton';

/** A Heading with a back button, for a screen that is pushed onto the stack. */
export function StackHeading(headingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  return <Heading leading={backButton} {...headingProps} />;
}
