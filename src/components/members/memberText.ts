import type { MemberSummaryResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function formatPhoneSuffix(suffix: string | null): string | null {
  return suffix && i18n.t('members.phoneSuffix', { suffix });
}

/** Returns what tells two members of the same name apart. */
export function formatMemberDetails({
  isGuest,
  phoneSuffix,
  lastVisitAt,
}: MemberSummaryResponse): string {
  return joinDetails(
    i18n.t(isGuest ? 'members.guest' : 'members.accountHolder'),
    formatPhoneSuffix(phoneSuffix),
    lastVisitAt && i18n.t('members.visitedOn', { date: formatDate(lastVisitAt) }),
  );
}
