export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 50, letterSpacing: -1 },
  code: { fontFamily: extraBold, fontSize: 30, lineHeight: 40, letterSpacing: 4 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

/** Text follows the phone's size setting up to these factors; the tab bar has a fixed height. */
export const maxFontScales = { text: 2, heading: 1.5, tabBar: 1.15 };
