/** Decides which queries reload, and when. A query's name is the first element of its key. */
import { focusManager, type Mutation, type Query, type QueryClient } from '@tanstack/react-query';

import type { RealtimeClient } from './RealtimeClient';
import { convertToApiError } from '../api/ApiError';
import { type Resource, TopicType } from '../api/generated';
import type { Unsubscribe } from '../types/device';

/** The queries that reload when the socket reports a change to each resource. */
const RESOURCE_QUERIES: Record<Resource, string[]> = {
  profile: ['profile'],
  wallet: ['wallet', 'topup', 'paymentOptions'],
  orders: ['myOrders', 'orderVisitNotes'],
  service_cards: ['myServiceCards', 'paymentOptions'],
  coupons: ['ownCoupons', 'paymentOptions'],
  salon: ['profile'],
  branches: ['branches', 'calendar'],
  services: ['salonServices'],
  staff: ['salonStaff', 'sentInvitations', 'branches'],
  salon_orders: ['salonOrders', 'checkoutOverview', 'orderVisitNotes'],
};

/** No write is sent from these queries' screens, so each reloads when it is shown again. */
const FOCUS_ONLY_QUERIES = [
  'cities',
  'dashboard',
  'homeSalons',
  'members',
  'nearbySalons',
  'nearestSalon',
  'salonCount',
  'setupProgress',
  'timeZones',
  'visitedSalons',
];

/** No write from the app changes these queries. */
const READ_ONLY_QUERIES = ['publicSettings'];

// Bounds the effect of a lost event, and of fields that depend on the time.
const LIVE_STALE_TIME_MS = 60_000;
const FALLBACK_POLL_INTERVAL_MS = 30_000;
const WRITE_REPORT_TIMEOUT_MS = 1_000;

const WATCHED_QUERIES = Object.values(RESOURCE_QUERIES).flat();
const isWatched = createNameFilter(WATCHED_QUERIES);
const isFocusOnly = createNameFilter(FOCUS_ONLY_QUERIES);
const isReadOnly = createNameFilter(READ_ONLY_QUERIES);
const isUpdatedBySocket = createNameFilter([...WATCHED_QUERIES, ...Object.values(TopicType)]);

function createNameFilter(names: readonly unknown[]) {
  return ({ queryKey }: Pick<Query, 'queryKey'>) => names.includes(queryKey[0]);
}

export function reloadResource(queryClient: QueryClient, resource: Resource): void {
  const isChanged = createNameFilter(RESOURCE_QUERIES[resource]);
  // Invalidation does not restart a first load, whose response may predate the change.
  void queryClient.cancelQueries({ predicate: (query) => isChanged(query) && !query.state.data });
  void queryClient.invalidateQueries({ predicate: isChanged });
}

/** Turns off the reloads that would repeat what the socket reports. */
export function setSocketQueryDefaults(queryClient: QueryClient, realtime: RealtimeClient): void {
  const staleTime = () => (realtime.status.getState().isLive ? LIVE_STALE_TIME_MS : 0);
  for (const name of Object.values(TopicType)) queryClient.setQueryDefaults([name], { staleTime });
  for (const name of WATCHED_QUERIES) {
    // The socket reconnects after both events, which reloads the query.
    const defaults = { staleTime, refetchOnWindowFocus: false, refetchOnReconnect: false };
    queryClient.setQueryDefaults([name], defaults);
  }
}

/** Reloads queries after changes by this device and by others, until the result is called. */
export function startInvalidation(queryClient: QueryClient, realtime: RealtimeClient): Unsubscribe {
  const reloadWatchedQueries = () =>
    void queryClient.invalidateQueries({ predicate: isWatched }, { cancelRefetch: false });

  const pollTimer = setInterval(() => {
    if (!realtime.status.getState().isLive && focusManager.isFocused()) reloadWatchedQueries();
  }, FALLBACK_POLL_INTERVAL_MS);

  const unsubscribers = [
    () => clearInterval(pollTimer),
    realtime.addWatcher({
      onChange: (resource) => reloadResource(queryClient, resource),
      onReconnect: reloadWatchedQueries,
    }),
    realtime.status.subscribe(({ isLive }, previous) => {
      if (isLive === previous.isLive) return;
      // Only data that was loaded during this connection is known to be current.
      void queryClient.invalidateQueries({ predicate: isUpdatedBySocket, refetchType: 'none' });
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) {
        reloadAfterWrite(queryClient, realtime, event.mutation);
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function reloadAfterWrite(
  queryClient: QueryClient,
  realtime: RealtimeClient,
  { meta, state: { error, submittedAt } }: Pick<Mutation, 'meta' | 'state'>,
): void {
  void queryClient.invalidateQueries({ predicate: isFocusOnly, refetchType: 'none' });
  void queryClient.invalidateQueries({
    predicate: (query) => !isReadOnly(query) && !isFocusOnly(query) && !isUpdatedBySocket(query),
    refetchType: meta?.closesScreen && !error ? 'none' : 'active',
  });

  const reloadRemainingQueries = () =>
    void queryClient.invalidateQueries({ predicate: isUpdatedBySocket });
  const isOutcomeKnown = !error || convertToApiError(error).isRejection;
  if (!isOutcomeKnown || !realtime.status.getState().isLive) return reloadRemainingQueries();

  // A half-open socket keeps `isLive` true until the heartbeat timeout.
  setTimeout(() => {
    if (!realtime.hasUpdateSince(submittedAt)) reloadRemainingQueries();
  }, WRITE_REPORT_TIMEOUT_MS);
}
