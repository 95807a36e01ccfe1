import { useState } from 'react';

import { useEmployment } from '../../../contexts/EmploymentContext';
import { useOrderQuote, useUnbilledTicket } from '../../../hooks/queries/checkout';
import { getSourceIds } from '../../../hooks/queries/payments';
import type { MerchantRoutes } from '../../../types/navigation';

export interface DraftLine {
  serviceId: string;
  staffId: string;
}

/**
 * Holds an order until it is sent. Without `params.ticketId`, it starts from the member's unbilled
 * ticket, which would otherwise remain billable and count as a second visit.
 */
export function useOrderDraft(branchId: string, params: MerchantRoutes['NewOrder']) {
  const employment = useEmployment();
  const [editedLines, setLines] = useState<DraftLine[]>();
  const [optionId, setOptionId] = useState<string>();
  const { userId } = params;
  const ticketQuery = useUnbilledTicket(branchId, userId, { enabled: !params.ticketId });
  const ticket = ticketQuery.data ?? { ...params, id: params.ticketId };
  const { serviceId, staffId = employment.staffId } = ticket;

  const lines = editedLines ?? (serviceId ? [{ serviceId, staffId }] : []);
  const quoteRequest = { branchId, userId, staffId: lines[0]?.staffId ?? staffId, lines };
  const quoteQuery = useOrderQuote(quoteRequest);
  const quote = lines.length > 0 ? quoteQuery.data : undefined;
  const selectedOption = quote?.options.find(({ id, refusal }) => id === optionId && !refusal);

  return {
    request: { ...quoteRequest, ticketId: ticket.id, ...getSourceIds(selectedOption) },
    quoteQuery,
    quote,
    selectedOption,
    isLoading: ticketQuery.isLoading,
    isDirty: editedLines !== undefined,
    setLines,
    setOptionId,
  };
}
