import { buildQrCode } from './qrCodes';
import { buildCodeLink, formatShortCode } from './shortCodes';
import { escapeHtml } from './text';
import { i18n } from '../i18n';
import { lightColors } from '../theme';

interface Poster {
  salonName: string;
  branchName: string;
  queueCode: string;
  apiUrl: string;
}

// Fits both A4 and US Letter. Printers omit backgrounds, so only text has a color.
// The QR code has no frame, because one can keep a scanner from finding it.
const POSTER_CSS = `
  @page { margin: 12mm; }
  body { max-width: 170mm; margin: 0 auto; padding: 8mm; text-align: center;
    font-family: system-ui, sans-serif; color: ${lightColors.text}; overflow-wrap: anywhere; }
  h1 { margin: 9mm 0 2mm; font-size: 32pt; }
  h2 { margin: 0; font-size: 20pt; color: ${lightColors.accent}; }
  p { margin: 0; font-size: 13pt; color: ${lightColors.textMuted}; }
  svg { display: block; width: 95mm; height: 95mm; margin: 9mm auto; padding: 15mm; }
  strong { font-size: 40pt; letter-spacing: 2mm; }
`;

export function buildPosterHtml({ salonName, branchName, queueCode, apiUrl }: Poster): string {
  const { viewBox, path } = buildQrCode(buildCodeLink('join', queueCode, apiUrl));
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(salonName)}</title>
    <style>${POSTER_CSS}</style>
  </head>
  <body>
    <h2>${escapeHtml(salonName)}</h2>
    <p>${escapeHtml(branchName)}</p>
    <h1>${i18n.t('branches.poster.headline')}</h1>
    <p>${i18n.t('branches.poster.tagline')}</p>
    <svg role="img" aria-label="${i18n.t('branches.code.imageLabel')}" viewBox="${viewBox}">
      <path d="${path}" fill="currentColor" shape-rendering="crispEdges"/>
    </svg>
    <p>${i18n.t('branches.poster.typedCode')}</p>
    <strong>${formatShortCode(queueCode)}</strong>
  </body>
</html>`;
}
