import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `handler` each time the app returns to the foreground. */
export function useOnForeground(handler) {
  const handleForeground = useEffectEvent(handler);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
