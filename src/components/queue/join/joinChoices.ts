import type { JoinPreviewResponse } from '../../../api/generated';
import type { RootRoutes } from '../../../types/navigation';
import { isQualifiedForServices } from '../../../utils/tickets';

export type JoinParams = RootRoutes['JoinQueue'];
export type JoinChoices = ReturnType<typeof resolveChoices>;

export function isJoinable({ isOpen, paused, isFull, services }: JoinPreviewResponse): boolean {
  return isOpen && !paused && !isFull && services.length > 0;
}

/** Preselects a sole service, and drops each choice that `preview` does not offer. */
export function resolveChoices(
  preview: JoinPreviewResponse,
  params: Pick<JoinParams, 'serviceIds' | 'preferredStaffId' | 'companions'>,
) {
  const findService = (serviceId: string) => preview.services.filter(({ id }) => id === serviceId);
  const defaultServices = preview.services.length === 1 ? preview.services : [];
  const services = params.serviceIds?.flatMap(findService) ?? defaultServices;
  const stylists = preview.stylists.filter((stylist) => isQualifiedForServices(stylist, services));
  const stylist = stylists.find(({ id }) => id === params.preferredStaffId);
  return {
    services,
    stylists,
    preferredStaffId: stylist?.id ?? null,
    callWindow: (stylist ?? preview).callWindow,
    companions: (params.companions ?? []).flatMap((companion) =>
      findService(companion.serviceId).map((service) => ({ request: companion, service })),
    ),
  };
}

/** Returns the two fields in which a request takes the non-empty `serviceIds`. */
export function splitServiceIds([serviceId = '', ...extraServiceIds]: string[]) {
  return { serviceId, extraServiceIds };
}
