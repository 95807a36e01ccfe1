import { useEffect } from 'react';
import { Linking } from 'react-native';
import { z } from 'zod';

import { navigationRef } from './navigationRef';
import { useDependencies } from '../contexts/DependenciesContext';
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

const notificationDataSchema = z.object({ ticketId: z.string(), orderId: z.string() }).partial();

/** Opens the ticket or order of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { push } = useDependencies();
  useEffect(() => {
    if (isNavigationReady) return push.addTapListener(openNotification);
  }, [push, isNavigationReady]);
}

function openNotification(data: unknown): void {
  const { ticketId, orderId } = notificationDataSchema.safeParse(data).data ?? {};
  if (orderId) navigationRef.navigate('Pay', { orderId }, { pop: true });
  else if (ticketId) navigationRef.navigate('Ticket', { ticketId }, { pop: true });
}
