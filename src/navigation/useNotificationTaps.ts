import { useEffect } from 'react';
import { z } from 'zod';

import { navigationRef } from './navigationRef';
import { useServices } from '../contexts/ServicesContext';

const notificationDataSchema = z.object({ ticketId: z.string(), orderId: z.string() }).partial();

/** Opens the ticket or bill of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { push } = useServices();
  useEffect(() => {
    if (isNavigationReady) return push.addTapListener(openNotification);
  }, [push, isNavigationReady]);
}

function openNotification(data: unknown): void {
  const { ticketId, orderId } = notificationDataSchema.safeParse(data).data ?? {};
  if (orderId) navigationRef.navigate('Pay', { orderId }, { pop: true });
  else if (ticketId) navigationRef.navigate('Ticket', { ticketId }, { pop: true });
}
