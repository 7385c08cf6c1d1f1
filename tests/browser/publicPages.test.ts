import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchChromium } from '../../dev/chromium';
import { startTemporaryServer } from '../../dev/temporaryServer';
import { createAdmin } from '../support/api';
import { createIssuedInvoice, createSentQuotation } from '../support/salesRecords';
import { drawOnPad, openPhonePage, submitSigningPage } from '../support/signingPage';

let server;
let browser;
let admin;

before(async () => {
  [server, browser] = await Promise.all([startTemporaryServer('empty'), launchChromium()]);
  process.env.TEST_SERVER_URL = server.url;
  admin = await createAdmin();
});

after(() => Promise.all([browser?.close(), server?.stop()]));

async function openSigningPage(options = {}) {
  const quotation = await createSentQuotation(admin);
  const page = await openPhonePage(browser, options);
  await page.goto(quotation.signingUrl);
  return { page, quotation };
}

test('the customer can sign after a mail scanner has run the page', async () => {
  const { page: scannerPage, quotation } = await openSigningPage();
  await scannerPage.request.head(quotation.signingUrl);
  await scannerPage.goto(`${quotation.signingUrl}/decline`, { waitUntil: 'networkidle' });
  const page = await openPhonePage(browser);
  await page.goto(quotation.signingUrl);

  await drawOnPad(page);

  assert.equal(await submitSigningPage(page, 'Dana Kerr'), 'Quotation signed');
});

test('the pages load only from our server, and without errors', async () => {
  const { signingUrl } = await createSentQuotation(admin);
  const invoice = await createIssuedInvoice(admin);
  const { paymentLinkUrl } = await admin.callApi('POST', `/invoices/${invoice.id}/payment-link`);
  const page = await openPhonePage(browser);
  const origins = new Set();
  const errors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  for (const url of [signingUrl, paymentLinkUrl]) {
    await page.goto(url, { waitUntil: 'networkidle' });
  }

  assert.deepEqual({ origins: [...origins], errors }, { origins: [server.url], errors: [] });
});

test('a cleared pad is not submitted', async () => {
  const { page } = await openSigningPage();
  await page.getByLabel('Full name').fill('Dana Kerr');
  await drawOnPad(page);
  await page.getByRole('button', { name: 'Clear' }).click();

  await page.getByRole('button', { name: 'Sign quotation' }).click();

  assert.equal(await page.getByRole('alert').textContent(), 'Draw your signature in the box.');
});

test('a typed name signs', async () => {
  const { page } = await openSigningPage();

  await page.getByRole('button', { name: 'Type instead' }).click();

  assert.equal(await submitSigningPage(page, 'Тест Проверкин'), 'Quotation signed');
});

test('the page signs without JavaScript', async () => {
  const { page } = await openSigningPage({ javaScriptEnabled: false });

  assert.equal(await submitSigningPage(page, 'Dana Kerr'), 'Quotation signed');
});

test('declining passes the reason on', async () => {
  const { page, quotation } = await openSigningPage();
  await page.getByRole('link', { name: 'Decline' }).click();
  await page.getByLabel('Reason').fill('Over budget');

  await page.getByRole('button', { name: 'Decline quotation' }).click();

  await page.getByRole('heading', { name: 'Quotation declined' }).waitFor();
  const { signingRequest } = await admin.callApi('GET', `/quotations/${quotation.id}`);
  assert.equal(signingRequest.declineReason, 'Over budget');
});

test('a reported payment is acknowledged on the payment page', async () => {
  const invoice = await createIssuedInvoice(admin);
  const { paymentLinkUrl } = await admin.callApi('POST', `/invoices/${invoice.id}/payment-link`);
  const page = await openPhonePage(browser);
  await page.goto(paymentLinkUrl);
  await page.getByLabel('Payment reference').fill('TR-1');

  await page.getByRole('button', { name: 'Report payment' }).click();

  assert.match(await page.getByRole('status').textContent(), /You reported \$333\.00/);
});
