import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { isOwner } from '../../../domain/permissions';
import { useCircles } from '../../../hooks/useCircles';
import { CHILD_ICON, INVITE_CODE_ICON } from '../icons';

export function AddMenu({ openSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownedCircles = useCircles().data.circles.filter(isOwner);
  const actions = [
    {
      icon: CHILD_ICON,
      title: t('rooms.addChild'),
      subtitle: ownedCircles.length === 0 ? t('rooms.addChildHint') : undefined,
      onPress: () => navigation.navigate('ChildForm', {}),
    },
    ownedCircles.length === 1 && {
      icon: 'grid-outline',
      iconColor: 'diaper',
      title: t('rooms.addRoom'),
      onPress: () => openSheet('addRoom', { circle: ownedCircles[0] }),
    },
    {
      icon: INVITE_CODE_ICON,
      iconColor: 'feed',
      title: t('rooms.enterCode'),
      subtitle: t('rooms.enterCodeHint'),
      onPress: () => navigation.navigate('JoinCircle', {}),
    },
    {
      icon: 'people-outline',
      iconColor: 'med',
      title: t('rooms.circle.new'),
      subtitle: t('rooms.circle.newHint'),
      onPress: () => openSheet('newCircle'),
    },
  ];
  return <ActionSheet title={t('rooms.add')} actions={actions} onClose={onClose} />;
}
