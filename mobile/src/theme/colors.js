const sharedColors = {
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  onPrimaryAccent: '#4C1D95',
  onPrimaryTile: 'rgba(255, 255, 255, 0.16)',
  onPrimaryDecoration: 'rgba(255, 255, 255, 0.07)',
  onPrimaryInset: 'rgba(15, 23, 42, 0.28)',
  dangerFill: '#BE123C',
  onToast: '#F8FAFC',
  toastIcon: '#5EEAD4',
  backdrop: 'rgba(2, 6, 23, 0.62)',
  qrForeground: '#0F172A',
  qrBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#0F172A',
  backgroundMiddle: '#1A1338',
  decoration: 'rgba(124, 58, 237, 0.13)',
  card: '#1B2438',
  sheet: '#1E293B',
  input: '#273349',
  control: '#273349',
  tabBar: '#0B0F1A',
  toast: '#334155',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  border: 'rgba(255, 255, 255, 0.09)',
  track: '#475569',
  accent: '#B8A2FB',
  danger: '#FDA4AF',
  feed: '#6FAEFB',
  sleep: '#B8A2FB',
  diaper: '#2DD4BF',
  mood: '#FBBF24',
  med: '#F9A8D4',
  note: '#CBD5E1',
  safety: '#FCD34D',
  safetyBackground: '#2E2B26',
  safetyBorder: 'rgba(252, 211, 77, 0.45)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8FAFC',
  backgroundMiddle: '#F1EDFF',
  decoration: 'rgba(124, 58, 237, 0.08)',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  input: '#F1F5F9',
  control: '#FFFFFF',
  tabBar: '#FFFFFF',
  toast: '#1E293B',
  text: '#0F172A',
  textSecondary: '#55647A',
  border: 'rgba(15, 23, 42, 0.08)',
  track: '#CBD5E1',
  accent: '#6D28D9',
  danger: '#B0103A',
  feed: '#1D4ED8',
  sleep: '#6D28D9',
  diaper: '#0C665F',
  mood: '#9A4607',
  med: '#B01556',
  note: '#475569',
  safety: '#854D0E',
  safetyBackground: '#FFF8E1',
  safetyBorder: '#F5D878',
};

export const gradients = {
  primary: ['#7C3AED', '#2563EB'],
  status: ['#3B0764', '#6D28D9', '#2563EB'],
  avatars: [
    ['#7C3AED', '#2563EB'],
    ['#0F766E', '#2563EB'],
    ['#BE185D', '#7C3AED'],
    ['#B45309', '#BE185D'],
    ['#0369A1', '#4F46E5'],
    ['#15803D', '#0E7490'],
    ['#A21CAF', '#4338CA'],
  ],
};

const TINT_OPACITY = 0.15;

/** Returns the six-digit `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor, opacity = TINT_OPACITY) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createTints(colors) {
  const opaqueColors = Object.entries(colors).filter(([, color]) => color.startsWith('#'));
  return Object.fromEntries(opaqueColors.map(([name, color]) => [name, applyOpacity(color)]));
}

/** The background behind an icon or text of each colour. */
export const darkTints = createTints(darkColors);

// The light theme's ambers are dark enough to read, and so would give a muddy tint.
export const lightTints = createTints({ ...lightColors, mood: '#F59E0B', safety: '#FBBF24' });
