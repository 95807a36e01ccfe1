import { useState } from 'react';

import { useDraftNotes } from './useDraftNotes';
import type {
  DraftLine,
  DraftTicket,
  OrderDraftResponse,
  OrderLineRequest,
  QuoteOrderRequest,
} from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useOrderQuote } from '../../../hooks/queries/checkout';

export type OrderForm = ReturnType<typeof useOrderForm>;

/** Holds an order from the server's `draft` until it is sent, with the quote for its lines. */
export function useOrderForm(branchId: string, draft: OrderDraftResponse) {
  const { staffId } = useEmployment();
  const [lines, setLines] = useState(draft.lines);
  const [tickets, setTickets] = useState(draft.tickets);
  const [optionId, setOptionId] = useState<string>();
  const draftNotes = useDraftNotes(draft, tickets, lines);

  function buildRequest(requestLines: DraftLine[]): QuoteOrderRequest {
    return {
      branchId,
      userId: draft.userId,
      staffId: requestLines[0]?.staffId ?? staffId,
      ticketIds: tickets.map(({ id }) => id),
      lines: requestLines.map(buildLineRequest),
    };
  }

  function addTicket(ticket: DraftTicket, ticketLines: DraftLine[]) {
    setTickets([...tickets, ticket]);
    setLines([...lines, ...ticketLines]);
  }

  function removeTicket(ticketId: string) {
    setTickets(tickets.filter(({ id }) => id !== ticketId));
    setLines(lines.filter((line) => line.ticketId !== ticketId));
  }

  const request = buildRequest(lines);
  const quoteQuery = useOrderQuote(request);
  const quote = quoteQuery.error?.isRejection ? undefined : quoteQuery.data;

  return {
    branchId,
    draft,
    lines,
    tickets,
    request: { ...request, visitNotes: draftNotes.requests },
    noteEditor: draftNotes.editor,
    quoteQuery,
    /** Undefined until the current lines are priced. */
    quote,
    selectedOption: quote?.options.find(({ id, refusal }) => id === optionId && !refusal),
    isDirty: lines !== draft.lines || draftNotes.isDirty,
    buildRequest,
    addTicket,
    removeTicket,
    addLine: (line: DraftLine) => setLines([...lines, line]),
    replaceLine: (line: DraftLine, replacement: DraftLine) =>
      setLines(lines.map((other) => (other === line ? replacement : other))),
    removeLine: (line: DraftLine) => setLines(lines.filter((other) => other !== line)),
    setOptionId,
  };
}

function buildLineRequest({
  name,
  serviceId,
  staffId,
  ticketId,
  priceCents,
  priceReason,
}: DraftLine): OrderLineRequest {
  const item = serviceId ? { serviceId, priceReason } : { productName: name };
  return { ...item, staffId, ticketId, priceCents };
}
