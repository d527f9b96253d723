export const CHILD_ICON = 'material:baby-face-outline';
export const INVITE_CODE_ICON = 'key-outline';
