import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';

import { parseInviteLink } from '../domain/inviteCode';

// The navigator exists only after sign-in, so the code waits here until it mounts.
const usePendingInvite = create(() => ({ code: null }));

function storeInviteCode(url) {
  const code = url && parseInviteLink(url);
  if (code) usePendingInvite.setState({ code });
}

/** Receives the invite link that started the app, and those opened while it runs. */
export function useInviteLinkListener() {
  useEffect(() => {
    Linking.getInitialURL().then(storeInviteCode);
    const subscription = Linking.addEventListener('url', ({ url }) => storeInviteCode(url));
    return () => subscription.remove();
  }, []);
}

export function useHasPendingInvite() {
  return usePendingInvite((state) => state.code !== null);
}

/** Opens JoinCircle once for each received link. Belongs in a screen that stays mounted. */
export function useOpenPendingInvite() {
  const navigation = useNavigation();
  const code = usePendingInvite((state) => state.code);
  useEffect(() => {
    if (!code) return;
    usePendingInvite.setState({ code: null });
    navigation.navigate('JoinCircle', { code });
  }, [code, navigation]);
}
