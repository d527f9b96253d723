import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 600;

/**
 * Covers its parent briefly after mounting and after each change of `resetKey`, so that the second
 * tap of a double tap can't press a control that has just appeared under the finger.
 */
export function TapGuard({ resetKey }) {
  const [releasedKey, setReleasedKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setReleasedKey(resetKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return releasedKey === resetKey ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
