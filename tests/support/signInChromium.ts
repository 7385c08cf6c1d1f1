// Signs the link in the first argument, and prints the resulting heading. It runs as a process
// of its own, because Playwright cannot load in the React Native test environment.

import { drawOnPad, openPhonePage, submitSigningPage } from './signingPage';
import { launchChromium } from '../../dev/chromium';

async function main() {
  const [signingUrl, signerName] = process.argv.slice(2);
  const browser = await launchChromium();
  try {
    const page = await openPhonePage(browser);
    await page.goto(signingUrl);
    await drawOnPad(page);
    process.stdout.write(await submitSigningPage(page, signerName));
  } finally {
    await browser.close();
  }
}

void main();
