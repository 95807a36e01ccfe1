import {
  formatPaymentCaption,
  formatReceiptReference,
  listLineRows,
  listRefundRows,
  listTotalRows,
  type ReceiptRow,
} from './receiptContent';
import type { OrderResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { lightColors } from '../../../theme';
import { escapeHtml, joinDetails } from '../../../utils/text';

// Fits A4, US Letter and an 80 mm roll.
const RECEIPT_CSS = `
  @page { margin: 4mm; }
  body { max-width: 110mm; margin: 8mm auto; font: 11pt system-ui, sans-serif;
    color: ${lightColors.text}; overflow-wrap: anywhere; }
  h1 { margin: 0 0 2mm; font-size: 18pt; text-align: center; }
  p { margin: 1mm 0; text-align: center; color: ${lightColors.textMuted}; }
  table { width: 100%; margin: 4mm 0; padding-top: 3mm; border-top: 1px dashed; }
  td { padding: 1mm 0; vertical-align: top; }
  td + td { padding-left: 4mm; text-align: right; white-space: nowrap; }
  .total { font-size: 14pt; font-weight: bold; }
  .note { font-size: 9pt; color: ${lightColors.textMuted}; }
`;

export function buildReceiptHtml(order: OrderResponse): string {
  const reference = escapeHtml(formatReceiptReference(order));
  const sections = [listLineRows(order), listTotalRows(order), listRefundRows(order)];
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <title>${reference}</title>
    <style>${RECEIPT_CSS}</style>
  </head>
  <body>
    <h1>${escapeHtml(order.salonName)}</h1>
    <p>${escapeHtml(joinDetails(order.branchName, order.branchAddress))}</p>
    <p>${reference}</p>
    <p>${escapeHtml(order.customerName)}</p>
    ${sections.map(buildTable).join('')}
    <p>${escapeHtml(formatPaymentCaption(order))}</p>
  </body>
</html>`;
}

function buildTable(rows: ReceiptRow[]): string {
  return rows.length > 0 ? `<table>${rows.map(buildTableRow).join('')}</table>` : '';
}

function buildTableRow({ variant, label, detail, value }: ReceiptRow): string {
  const cells = [joinDetails(label, detail), value].map((text) => `<td>${escapeHtml(text)}</td>`);
  return `<tr class="${variant}">${cells.join('')}</tr>`;
}
