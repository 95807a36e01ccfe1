import type { MemberResponse, MemberSummaryResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function formatMemberPhone({ guestPhone, phoneSuffix }: MemberResponse): string {
  return (phoneSuffix && guestPhone) || formatPhoneSuffix(phoneSuffix);
}

function formatPhoneSuffix(suffix: string | null): string {
  return suffix
    ? i18n.t('members.detail.phoneSuffix', { suffix })
    : i18n.t('members.detail.noPhone');
}

/** Formats the details that distinguish two members with the same name. */
export function formatMemberDetails({ phoneSuffix, lastVisitAt }: MemberSummaryResponse): string {
  return joinDetails(
    formatPhoneSuffix(phoneSuffix),
    lastVisitAt && i18n.t('members.visitedOn', { date: formatDate(lastVisitAt) }),
  );
}
