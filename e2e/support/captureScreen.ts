import AxeBuilder from '@axe-core/playwright';

import { findText } from './actions';
import { expect, PHONE_VIEWPORT } from './fixtures';

const NOTCH_INSETS = { top: 47, bottom: 34 };

// The last variant is the one in which the test continues.
const VARIANTS = {
  small: {
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT, insets: NOTCH_INSETS },
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT, insets: NOTCH_INSETS },
};

/** Writes screenshots/NAME.{light,dark,small,large-text}.png and fails on a serious axe finding. */
export async function captureScreen(page, name) {
  // A bundle that Metro serves in production mode omits style sheets.
  await page.addStyleTag({ path: 'dev/demo.css' });
  const devtools = await page.context().newCDPSession(page);
  for (const [variantName, { colorScheme, viewport, insets }] of Object.entries(VARIANTS)) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate(waitForLayout);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
  }

  await setRootFontSize(page, '200%');
  const restoreTextSize = await page.evaluateHandle(enlargeText);
  await page.evaluate(waitForLayout);
  await page.screenshot({ path: `screenshots/${name}.large-text.png` });
  await restoreTextSize.evaluate((restore) => restore());
  await setRootFontSize(page, '100%');

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a sheet that another sheet covers.
    .exclude('[aria-modal="true"]:not([role])')
    .withTags(['wcag2a', 'wcag2aa'])
    // Scrolling with a keyboard concerns only a browser.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

export async function captureAfterText(page, text, name) {
  await findText(page, text).waitFor();
  await captureScreen(page, name);
}

/** The dev entry derives the app's `fontScale` from it on each resize. */
async function setRootFontSize(page, fontSize) {
  await page.evaluate((value) => {
    document.documentElement.style.fontSize = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontSize);
  await page.evaluate(waitForLayout);
}

/** Runs in the page. The safe area provider reports new insets at the end of a CSS transition. */
async function waitForLayout() {
  await new Promise(requestAnimationFrame);
  const transitions = document
    .getAnimations()
    .filter((animation) => animation instanceof CSSTransition);
  await Promise.allSettled(transitions.map((transition) => transition.finished));
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
}

/** Runs in the page. Imitates a phone's 200% text size, with the caps that the app sets. */
function enlargeText() {
  const containerCaps = [
    ['[role="tab"]', 1.3],
    ['[role="group"][aria-label^="Step "]', 1.2],
  ];
  const selector = ':is([dir="auto"], [dir="auto"] span):not([aria-hidden="true"] *)';
  // Nested text comes first, so that it does not inherit an enlarged size.
  const elements = [...document.querySelectorAll(selector)].reverse();
  const originalStyles = elements.map(({ style }) => ({
    fontSize: style.fontSize,
    lineHeight: style.lineHeight,
  }));
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const variantScale = { '96px': 1, '36px': 1.2, '22px': 1.5, '18px': 1.8 }[fontSize] ?? 2;
    const scale =
      containerCaps.find(([container]) => element.closest(container))?.[1] ?? variantScale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => elements.forEach(({ style }, index) => Object.assign(style, originalStyles[index]));
}
