import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromiumLaunchOptions';

interface AssetDefinition {
  readonly name: string;
  readonly width: number;
  readonly height: number;
  readonly html: string;
}

// An adaptive icon is 108 dp wide, and the launcher shows its central 72 dp.
const ADAPTIVE_VISIBLE_FRACTION = 72 / 108;

const FONT_WEIGHTS = { 500: '500Medium', 600: '600SemiBold' };

function readSvg(name: string): string {
  return readFileSync(`assets/${name}.svg`, 'utf8');
}

function defineSquareAsset(name: string, size: number, svg: string, css = ''): AssetDefinition {
  return { name, width: size, height: size, html: `<style>${css}</style>${svg}` };
}

function createPageCss(): string {
  const fontFaces = Object.entries(FONT_WEIGHTS).map(([weight, name]) => {
    const font = readFileSync(
      `node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
      'base64',
    );
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
  });
  return `${fontFaces.join('\n')} body { margin: 0 } svg { display: block }`;
}

function defineAssets(): AssetDefinition[] {
  const mark = readSvg('mark');
  const adaptiveCss = `#background { display: none } svg { scale: ${ADAPTIVE_VISIBLE_FRACTION} }`;
  const shortcutNames = ['shortcut-new-note', 'shortcut-new-checklist', 'shortcut-search'];
  // The page has no base URL from which to load a file.
  const widgetPreview = readSvg('widget-preview').replace(
    'mark.svg',
    `data:image/svg+xml,${encodeURIComponent(mark)}`,
  );
  return [
    defineSquareAsset('mark', 256, mark),
    defineSquareAsset('splash', 512, mark),
    // iOS rounds the corners itself and rejects an icon with transparent pixels.
    defineSquareAsset('icon', 1024, mark, '#background { rx: 0 }'),
    defineSquareAsset('adaptive-icon', 1024, mark, adaptiveCss),
    ...shortcutNames.map((name) => defineSquareAsset(name, 432, readSvg(name))),
    { name: 'widget-preview', width: 960, height: 570, html: widgetPreview },
  ];
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    const pageCss = createPageCss();
    for (const { name, width, height, html } of defineAssets()) {
      await page.setViewportSize({ width, height });
      await page.setContent(`<style>${pageCss}</style>${html}`);
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
