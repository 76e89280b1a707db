import {expect, type Page} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {findTextFaults} from './findTextFaults';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const TRANSITION_DURATION_MS = 350;

const STANDARD_VARIANT = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 24, left: 0, right: 0},
  colorScheme: 'light',
  fontScale: 1,
};

const VARIANTS = {
  light: STANDARD_VARIANT,
  dark: {...STANDARD_VARIANT, colorScheme: 'dark'},
  small: {
    ...STANDARD_VARIANT,
    viewport: {width: 320, height: 568},
    insets: {top: 20, bottom: 0, left: 0, right: 0},
  },
  large: {
    ...STANDARD_VARIANT,
    viewport: {width: 430, height: 932},
    insets: {top: 59, bottom: 34, left: 0, right: 0},
  },
  largeText: {...STANDARD_VARIANT, fontScale: 1.3},
  landscape: {
    ...STANDARD_VARIANT,
    viewport: {width: 844, height: 390},
    insets: {top: 0, bottom: 21, left: 47, right: 47},
  },
};

type VariantName = keyof typeof VARIANTS;

/** Runs in the page. react-native-web has no text size setting, so this applies one as a phone would. */
function scaleText(fontScale: number) {
  for (const element of document.querySelectorAll('[dir=auto]')) {
    if (element.dataset.unscaledStyle) {
      Object.assign(element.style, JSON.parse(element.dataset.unscaledStyle));
      delete element.dataset.unscaledStyle;
    }
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey].return;
    while (
      typeof fiber.type !== 'string' &&
      fiber.memoizedProps?.allowFontScaling !== false
    ) {
      fiber = fiber.return;
    }
    if (fontScale !== 1 && typeof fiber.type === 'string') {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.unscaledStyle = JSON.stringify({
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      });
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }
}

async function applyVariant(page: Page, name: VariantName) {
  const {viewport, insets, colorScheme, fontScale} = VARIANTS[name];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(scale => window.setFontScale?.(scale), fontScale);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(scaleText, fontScale);
}

/** Writes `<name>.<variant>.png` for each of `variants`, and checks its texts. */
export async function captureVariants(
  {page}: AppDriver,
  name: string,
  variants: VariantName[],
) {
  await page.evaluate(() => window.hideToast?.());
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete),
    );
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png`});
    expect
      .soft(await page.evaluate(findTextFaults), `${name}.${variant}`)
      .toEqual([]);
  }
}

/** Captures both themes and each of `extraVariants`. */
export function captureScreen(
  app: AppDriver,
  name: string,
  extraVariants: VariantName[] = [],
) {
  return captureVariants(app, name, [...extraVariants, 'dark', 'light']);
}

export const DENSE_VARIANTS: VariantName[] = ['small', 'large', 'largeText'];
