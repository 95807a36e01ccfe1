import type { MemberResponse, MemberSummaryResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function formatMemberPhone({ guestPhone, phoneSuffix }: MemberResponse): string {
  if (!phoneSuffix) return i18n.t('members.detail.noPhone');
  return guestPhone ?? i18n.t('members.detail.phoneSuffix', { suffix: phoneSuffix });
}

/** Returns what tells two members of the same name apart. */
export function formatMemberDetails({
  isGuest,
  phoneSuffix,
  lastVisitAt,
}: MemberSummaryResponse): string {
  return joinDetails(
    i18n.t(isGuest ? 'members.guest' : 'members.accountHolder'),
    phoneSuffix && i18n.t('members.phoneSuffix', { suffix: phoneSuffix }),
    lastVisitAt && i18n.t('members.visitedOn', { date: formatDate(lastVisitAt) }),
  );
}
