import { Typography } from '../../components/Typography';
import { CHART_MAX_FONT_SCALE } from '../../theme/chartSizes';

export function ChartLabel({ isHighlighted = false, ...typographyProps }) {
  return (
    <Typography
      variant="caption"
      color={isHighlighted ? 'text' : 'textSecondary'}
      maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
      numberOfLines={1}
      {...typographyProps}
    />
  );
}
