export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { icon: 12, control: 14, card: 18, tile: 22, sheet: 28, round: 999 };

export const sizes = {
  border: 1,
  borderStrong: 2,
  target: 44,
  control: 52,
  row: 56,
  textArea: 104,
  minTextWidth: 96,
  contentMaxWidth: 640,
  dialogMaxWidth: 400,
  narrowScreenWidth: 360,
  tabBar: 68,
  tabBarAction: 62,
  decoration: 300,
  sheetHandle: { width: 40, height: 4 },
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 44 },
  tile: { sm: 34, md: 42, lg: 52, xl: 76, xxl: 96 },
  avatar: { sm: 36, md: 48, lg: 88 },
};

export const opacities = { pressed: 0.8, disabled: 0.5 };

export const motion = { pressScale: 0.97, fastMs: 120, normalMs: 240, slowMs: 400 };
