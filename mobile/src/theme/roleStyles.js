export const roleStyles = {
  owner: { icon: 'key-outline', color: 'accent' },
  helper: { icon: 'hand-left-outline', color: 'diaper' },
  parent: { icon: 'heart-outline', color: 'feed' },
};
