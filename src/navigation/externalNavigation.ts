import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { z } from 'zod';

import { navigationRef } from './navigationRef';
import { useDependencies } from '../contexts/DependenciesContext';
import { reloadResource } from '../services/invalidation';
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

const notificationDataSchema = z
  .object({ ticketId: z.string(), orderId: z.string(), couponId: z.string() })
  .partial();

/** Opens the subject of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { push, queryClient } = useDependencies();
  useEffect(() => {
    if (!isNavigationReady) return;
    return push.addTapListener((data) => openNotification(data, queryClient));
  }, [push, queryClient, isNavigationReady]);
}

function openNotification(data: unknown, queryClient: QueryClient): void {
  const { ticketId, orderId, couponId } = notificationDataSchema.safeParse(data).data ?? {};
  if (orderId) navigationRef.navigate('Pay', { orderId }, { pop: true });
  else if (ticketId) navigationRef.navigate('Ticket', { ticketId }, { pop: true });
  else if (couponId) openCoupons(queryClient);
}

function openCoupons(queryClient: QueryClient): void {
  // The socket does not report a campaign.
  reloadResource(queryClient, 'coupons');
  navigationRef.navigate(
    'CustomerTabs',
    { screen: 'MemberCenter', params: { screen: 'Coupons' } },
    { pop: true },
  );
}
