import { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { chartOpacities } from '../../theme/chartSizes';

/** The SVG rectangles of `bars`, as `layoutBars` returns them. */
export function Bars({ bars, color, radius, highlightedIndex }) {
  const { colors } = useTheme();
  return bars.map(({ isGap, rect }, index) => {
    const restingOpacity = isGap ? chartOpacities.guide : chartOpacities.bar;
    return (
      <Rect
        key={rect.x}
        {...rect}
        rx={Math.min(radius, rect.height / 2)}
        fill={isGap ? colors.textSecondary : colors[color]}
        fillOpacity={index === highlightedIndex ? 1 : restingOpacity}
      />
    );
  });
}
