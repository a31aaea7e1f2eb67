/** What no screen of the app shows, drawn from its assets and its theme. */

import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { DARK_COLORS, LIGHT_COLORS, type Colors, type ColorToken } from '../../src/ui/theme/colors';
import { fontFamilies, typography } from '../../src/ui/theme/typography';
import { test } from '../browser/support/appFixture';
import { getEntryRow, openExplorer } from '../browser/support/explorerSteps';
import { captureScreen } from './captureScreen';

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_POSITION = 'center / 150%';
const BADGE_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'pptx', 'epub', 'odt', 'html', 'ts', 'txt', 'jpg'];

function getAssetUrl(fileName: string): string {
  return `data:image/png;base64,${readFileSync(`assets/${fileName}`, 'base64')}`;
}

function getCssColor(token: ColorToken): string {
  return `light-dark(${LIGHT_COLORS[token]}, ${DARK_COLORS[token]})`;
}

function renderAdaptiveIcon(size: number, radius = '50%'): string {
  const foreground = `url(${getAssetUrl('app-icon-foreground.png')}) ${ADAPTIVE_ICON_POSITION}`;
  return `<div style="width: ${size}px; height: ${size}px; border-radius: ${radius};
    background: ${foreground} ${LIGHT_COLORS.primary}"></div>`;
}

function renderThemedIcon({ primaryContainer, onPrimaryContainer }: Colors): string {
  const mask = `url(${getAssetUrl('app-icon-monochrome.png')}) ${ADAPTIVE_ICON_POSITION}`;
  return `<div style="border-radius: 50%; background: ${primaryContainer}">
    <div style="width: 68px; height: 68px; background: ${onPrimaryContainer}; mask: ${mask}"></div>
  </div>`;
}

function renderRow(...items: string[]): string {
  return `<div style="display: flex; align-items: end; justify-content: center; gap: 20px; margin: 24px 0">
    ${items.join('')}
  </div>`;
}

/** Covers the app, whose fonts stay loaded. */
async function showSpecimen(page: Page, ...elements: string[]): Promise<void> {
  await page.evaluate(
    (html) => document.body.insertAdjacentHTML('beforeend', html),
    `<div style="position: fixed; inset: 0; align-content: center; padding: 0 28px;
      color-scheme: light dark; color: ${getCssColor('onSurface')};
      background: ${getCssColor('surfaceContainer')}">${elements.join('')}</div>`,
  );
}

test('app icon and splash screen', async ({ page }) => {
  await showSpecimen(
    page,
    renderRow(`<img src="${getAssetUrl('app-icon.png')}" width="216" style="border-radius: 28%">`),
    renderRow(
      renderAdaptiveIcon(68),
      renderAdaptiveIcon(68, '28%'),
      renderThemedIcon(LIGHT_COLORS),
      renderThemedIcon(DARK_COLORS),
    ),
    renderRow(...[96, 48, 32, 24].map((size) => renderAdaptiveIcon(size))),
  );
  await captureScreen(page, '16a-app-icon');

  await showSpecimen(page, renderRow(`<img src="${getAssetUrl('splash-icon.png')}" width="160">`));
  await captureScreen(page, '16b-splash-screen');
});

test('file badges and type scale', async ({ page, launchApp }) => {
  const files = Object.fromEntries(BADGE_EXTENSIONS.map((extension) => [`Lease.${extension}`, '']));
  await launchApp({ files });
  await openExplorer(page);
  await expect(getEntryRow(page, 'Lease.pdf')).toBeVisible();
  await captureScreen(page, '16c-file-badges');

  await showSpecimen(
    page,
    ...Object.entries(typography).map(
      ([variant, { fontFamily, fontSize, lineHeight }]) => `
        <div style="font: 11px/16px ${fontFamilies.sans}">${variant} · ${fontSize}/${lineHeight}</div>
        <div style="font: ${fontSize}px/${lineHeight}px ${fontFamily}">Find any file</div>`,
    ),
  );
  await captureScreen(page, '16c-type-scale');
});
