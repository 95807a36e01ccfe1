import type { MemberResponse, MemberSummaryResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function formatMemberPhone({ guestPhone, phoneSuffix }: MemberResponse): string {
  if (!phoneSuffix) return i18n.t('members.detail.noPhone');
  return guestPhone ?? i18n.t('members.detail.phoneSuffix', { suffix: phoneSuffix });
}

/** Returns what tells two members of the same name apart. */
export function formatMemberDetails({ phoneSuffix, lastVisitAt }: MemberSummaryResponse): string {
  return joinDetails(
    phoneSuffix
      ? i18n.t('members.detail.phoneSuffix', { suffix: phoneSuffix })
      : i18n.t('members.detail.noPhone'),
    lastVisitAt && i18n.t('members.visitedOn', { date: formatDate(lastVisitAt) }),
  );
}
