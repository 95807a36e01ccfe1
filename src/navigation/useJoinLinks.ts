import { useEffect } from 'react';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';
import { parseCodeLink } from '../utils/shortCodes';

/** Opens the join confirmation when the phone's own camera app reads a branch's QR code. */
export function useJoinLinks(isNavigationReady: boolean): void {
  useEffect(() => {
    if (!isNavigationReady) return;
    void Linking.getInitialURL().then(openJoinLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openJoinLink(url));
    return () => subscription.remove();
  }, [isNavigationReady]);
}

function openJoinLink(url: string | null | undefined): void {
  const queueCode = url && parseCodeLink('join', url);
  if (queueCode) navigationRef.navigate('JoinQueue', { queueCode, scannedAt: Date.now() });
}
