import { buildQrCode } from './qrCodes';
import { buildCodeLink, formatShortCode } from './shortCodes';
import { escapeHtml } from './text';
import { i18n } from '../i18n';
import { brandMark, lightColors } from '../theme';

interface Poster {
  salonName: string;
  branchName: string;
  queueCode: string;
  apiUrl: string;
}

const { accent, brandLight, text, textMuted } = lightColors;

// Fits both A4 and US Letter. Printers omit backgrounds, so only text and lines have a color.
// The QR code has no frame, because one can keep a scanner from finding it.
const POSTER_CSS = `
  @page { margin: 12mm; }
  * { margin: 0; padding: 0; }
  body { max-width: 174mm; margin: 0 auto; padding: 6mm; text-align: center;
    font: 13pt/1.25 system-ui, sans-serif; color: ${text}; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; padding-bottom: 4mm;
    border-bottom: 0.4mm solid ${brandLight}; text-align: left; }
  header div { flex: 1; }
  header svg { width: 13mm; height: 13mm; margin-left: 6mm; }
  header b, h2 { font-size: 20pt; }
  h1 { margin: 11mm 0 1mm; font-size: 36pt; color: ${accent}; }
  p { color: ${textMuted}; }
  body > svg { display: block; width: 86mm; height: 86mm; margin: 0 auto; padding: 13mm; }
  ol { display: flex; margin-bottom: 8mm; list-style: none; }
  li { flex: 1; padding: 0 4mm; counter-increment: step; font-weight: 600; }
  li::before { content: counter(step); display: block; width: 9mm; margin: 0 auto 2mm;
    border: 0.5mm solid; border-radius: 50%; line-height: 9mm; color: ${accent}; }
  footer { padding: 4mm; border: 0.4mm dashed ${brandLight}; border-radius: 5mm; }
  strong { font-size: 34pt; letter-spacing: 2mm; }
`;

function buildLogoSvg(): string {
  const paths = brandMark.segments.map(({ isLeft, transform }) => {
    const fill = isLeft ? accent : brandLight;
    return `<path d="${brandMark.segmentPath}" transform="${transform}" fill="${fill}"/>`;
  });
  return `<svg aria-hidden="true" viewBox="${brandMark.viewBox}">${paths.join('')}</svg>`;
}

export function buildPosterHtml({ salonName, branchName, queueCode, apiUrl }: Poster): string {
  const { viewBox, path } = buildQrCode(buildCodeLink('join', queueCode, apiUrl));
  const steps = i18n.t('branches.poster.steps', { returnObjects: true });
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(salonName)}</title>
    <style>${POSTER_CSS}</style>
  </head>
  <body>
    <header>
      <div>
        <h2>${escapeHtml(salonName)}</h2>
        <p>${escapeHtml(branchName)}</p>
      </div>
      ${buildLogoSvg()}
      <b>${i18n.t('common.appName')}</b>
    </header>
    <h1>${i18n.t('branches.poster.headline')}</h1>
    <p>${i18n.t('branches.poster.tagline')}</p>
    <svg role="img" aria-label="${i18n.t('branches.code.imageLabel')}" viewBox="${viewBox}">
      <path d="${path}" fill="currentColor" shape-rendering="crispEdges"/>
    </svg>
    <ol>${steps.map((step) => `<li>${step}</li>`).join('')}</ol>
    <footer>
      <p>${i18n.t('branches.poster.typedCode')}</p>
      <strong>${formatShortCode(queueCode)}</strong>
    </footer>
  </body>
</html>`;
}
