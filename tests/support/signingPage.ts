export function openPhonePage(browser, options = {}) {
  return browser.newPage({
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    ...options,
  });
}

/** Draws a zigzag on the signing page's pad with a finger. */
export async function drawOnPad(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < 8; index += 1) {
    const point = { x: x + 40 + index * 35, y: y + (index % 2 ? 40 : 110) };
    await session.send('Input.dispatchTouchEvent', {
      type: index ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Resolves with the heading of the page that follows. */
export async function submitSigningPage(page, signerName) {
  await page.getByLabel('Full name').fill(signerName);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: /^Sign / }).click(),
  ]);
  return page.getByRole('heading', { level: 1 }).textContent();
}
