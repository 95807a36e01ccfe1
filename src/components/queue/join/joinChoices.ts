import type { JoinPreviewResponse } from '../../../api/generated';
import type { RootRoutes } from '../../../types/navigation';

export type JoinParams = RootRoutes['JoinQueue'];

export function isJoinable({ isOpen, paused, services }: JoinPreviewResponse): boolean {
  return isOpen && !paused && services.length > 0;
}

/** Preselects a sole service, and drops a choice that `preview` no longer offers. */
export function resolveChoices(preview: JoinPreviewResponse, params: JoinParams) {
  const { services, stylists, callWindow } = preview;
  const service = services.find(({ id }) => id === params.serviceId || services.length === 1);
  const stylist = stylists.find(({ id }) => id === params.preferredStaffId);
  return {
    serviceId: service?.id,
    preferredStaffId: stylist?.id,
    callWindow: stylist?.callWindow ?? callWindow,
  };
}
