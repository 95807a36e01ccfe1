import { darkColors, gradients, lightColors, tones } from '../../src/theme/colors';

const TEXT_ON_FILL_PAIRS = [
  ...['text', 'textMuted', 'accent', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'tint'].map((fill) => ({ text, fill })),
  ),
  ...Object.values(tones).filter((tone) => tone !== tones.onGradient),
  { text: 'onPrimary', fill: 'successSolid' },
  { text: 'onPrimary', fill: 'dangerSolid' },
  { text: 'brand', fill: 'onPrimary' },
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ lightColors, darkColors }))('%s', (_name, colors) => {
  it.each(TEXT_ON_FILL_PAIRS)('$text on $fill has a contrast of at least 4.5', ({ text, fill }) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.values(gradients).flat())(
  'muted text on gradient stop %s has a contrast of at least 4.5',
  (stop) => {
    expect(calculateContrast(lightColors.onGradientMuted, stop)).toBeGreaterThanOrEqual(4.5);
  },
);
