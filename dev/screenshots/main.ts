/** Usage: npm run screenshots -- [area[/scenario] ...] [--size regular|small|large-text] [--skip-build] */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../chromium';
import { startTemporaryServer } from '../temporaryServer';
import { Phone, type Scenarios } from './Phone';
import { buildPreview, servePreview } from './previewServer';

const SCENARIO_DIRECTORY = path.resolve('dev/screenshots/scenarios');
const ACTION_TIMEOUT_MS = 20_000;

const REGULAR_SCREEN = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_SCREEN = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const DEVICES = [
  { name: 'regular', ...REGULAR_SCREEN, fontScale: 1 },
  { name: 'small', ...SMALL_SCREEN, fontScale: 1 },
  { name: 'large-text', ...REGULAR_SCREEN, fontScale: 2 },
];

// Inter, where it is installed, stands in for the phones' system fonts.
const FONT_CSS = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' })
  .map(
    ([weight, style]) =>
      `@font-face{font-family:"Segoe UI";font-weight:${weight};src:local("Inter-${style}")}`,
  )
  .join('');

async function openPage(
  browser: Browser,
  { viewport, insets }: (typeof DEVICES)[number],
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(error));
  await page.addInitScript(
    `addEventListener('DOMContentLoaded', () => document.head.insertAdjacentHTML('beforeend', '<style>${FONT_CSS}</style>'))`,
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function loadScenarios(
  filters: string[],
): Promise<{ area: string; name: string; runScenario: Scenarios[string] }[]> {
  const selectedScenarios = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const area = path.parse(fileName).name;
    const { scenarios }: { scenarios: Scenarios } = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    for (const [name, runScenario] of Object.entries(scenarios)) {
      if (filters.length === 0 || filters.includes(area) || filters.includes(`${area}/${name}`)) {
        selectedScenarios.push({ area, name, runScenario });
      }
    }
  }
  return selectedScenarios;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string' }, 'skip-build': { type: 'boolean' } },
  });
  const scenarios = await loadScenarios(positionals);
  const build = values['skip-build'] ? undefined : buildPreview();
  const previewUrl = await servePreview();
  const browser = await launchChromium();
  for (const device of DEVICES.filter(({ name }) => name === (values.size ?? name))) {
    const [server] = await Promise.all([startTemporaryServer('demo'), build]);
    for (const { area, name, runScenario } of scenarios) {
      const page = await openPage(browser, device);
      const phone = new Phone(
        page,
        server.url,
        previewUrl,
        path.join('screenshots', device.name, area),
        device.fontScale,
      );
      try {
        await runScenario(phone);
        console.log(`${device.name} ${area}/${name}`);
      } catch (error) {
        process.exitCode = 1;
        console.error(`${device.name} ${area}/${name} failed:`, error);
        await phone.saveScreenshot(`failed-${name}`);
      }
      for (const [violation, screenName] of phone.violations) {
        process.exitCode = 1;
        console.error(`${device.name} ${area}/${screenName}.png: ${violation}`);
      }
      await page.close();
    }
    await server.stop();
  }
  await browser.close();
}

void main();
