/**
 * Emulates Android's font size setting, which react-native-web lacks, by editing the library's code
 * in the bundle that the page loads. The scale is linear, as up to Android 13. Later versions scale
 * large text less.
 */

import type { Page, Route } from '@playwright/test';

/** Returns the source of an expression that gives the scaled style for the `props` in scope. */
function buildScaledStyleSource(fontScale: number): string {
  return `(() => {
    const { fontSize, lineHeight } = Object.assign({}, ...[props.style].flat(Infinity));
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier ?? Infinity;
    const scale = Math.min(${fontScale}, maxScale);
    return fontSize && { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  })()`;
}

function replaceSource(bundle: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(bundle)) {
    throw new Error(`The bundle has no match for ${pattern}; react-native-web may have changed`);
  }
  return bundle.replaceAll(pattern, replacement);
}

async function serveScaledBundle(route: Route, fontScale: number): Promise<void> {
  const bundle = await (await route.fetch({ timeout: 0 })).text();
  // `Dimensions`, and then the style arrays of `Text` and `TextInput`.
  const scaledBundle = replaceSource(bundle, /fontScale: 1,/g, `fontScale: ${fontScale},`);
  const body = replaceSource(
    scaledBundle,
    /props\.style, (?=selectable === true|caretHidden)/g,
    `props.style, ${buildScaledStyleSource(fontScale)}, `,
  );
  await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
}

/** Applies to the next page load only, because a standing route slows every request. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/index.ts.bundle?*', (route) => serveScaledBundle(route, fontScale), {
    times: 1,
  });
}
