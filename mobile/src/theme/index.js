export { applyOpacity } from './colors';
export { entryIcons, getEntryIcon, moodIcons } from './entryIcons';
export { createUseStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontFamilies, maxFontScales } from './typography';
