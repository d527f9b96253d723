import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (!allowFontScaling) return props;
  const factor = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Stands in for the phone's text size setting, which react-native-web ignores. As on iOS, every
 * font size and line height grows by `fontScale`, within `maxFontSizeMultiplier` and
 * `allowFontScaling`. Call it before the first render.
 */
export function applyFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  // Each resize resets `fontScale` to 1. This listener runs before those of any component.
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
