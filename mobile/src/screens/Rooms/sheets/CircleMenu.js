import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { CHILD_ICON } from '../icons';

export function CircleMenu({ circle, openSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    {
      icon: CHILD_ICON,
      title: t('rooms.room.addChild'),
      onPress: () => navigation.navigate('ChildForm', { circleId: circle.id }),
    },
    {
      icon: 'create-outline',
      iconColor: 'feed',
      title: t('rooms.circle.rename'),
      onPress: () => openSheet('renameCircle', { circle }),
    },
    {
      icon: 'trash-outline',
      isDestructive: true,
      title: t('rooms.circle.delete'),
      onPress: () => openSheet('deleteCircle', { circle }),
    },
  ];
  return <ActionSheet title={circle.name} actions={actions} onClose={onClose} />;
}
