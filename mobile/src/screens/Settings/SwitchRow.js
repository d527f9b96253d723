import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row } from '../../components/Row';
import { createUseStyles, useTheme } from '../../theme';
import { accountSizes } from '../../theme/accountSizes';

const { toggleTrack, toggleThumb } = accountSizes;
const THUMB_TRAVEL = toggleTrack.width - toggleTrack.height;

/** A Row that is a switch as a whole, so that the target is the row and not the small track. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const duration = useTheme().motion.fastMs;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createUseStyles(({ colors, radii }) => ({
  track: {
    ...toggleTrack,
    padding: (toggleTrack.height - toggleThumb) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: toggleThumb,
    height: toggleThumb,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
