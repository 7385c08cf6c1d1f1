import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTeam, fetchMessages } from '../../support/chat';
import { launchApp } from '../../support/phone';
import {
  addCustomerInline,
  chooseMenuAction,
  fillLine,
  launchAsAdmin,
  openSalesRecord,
  openSalesSegment,
} from '../../support/sales';
import {
  createDeal,
  createIssuedInvoice,
  createSentQuotation,
  SETUP_LINE,
} from '../../support/salesRecords';

async function createStockInvoice(admin) {
  const category = await admin.callApi('POST', '/inventory/categories', { name: 'Fixtures' });
  const item = await admin.callApi('POST', '/inventory/items', {
    categoryId: category.id,
    sku: 'FX-1',
    name: 'Pendant',
    quantity: 5,
    reorderLevel: 0,
    unit: 'pcs',
  });
  return createIssuedInvoice(admin, { lines: [{ ...SETUP_LINE, itemId: item.id }] });
}

/** The stream refetches every query when it opens, which would hide an injected failure. */
async function waitForEventStream(admin) {
  await openSalesSegment('Deals');
  await screen.findByText('No deals yet');
  await act(() => createDeal(admin));
  await screen.findByText('Lobby');
}

async function fillInvoice() {
  await openSalesSegment('Invoices');
  await screen.findByText('No invoices yet');
  await pressControl('New invoice');
  await addCustomerInline('Alder Hotels');
  await fillLine(SETUP_LINE);
}

test('an invoice for a new customer is written and issued', async () => {
  await launchAsAdmin();
  await fillInvoice();

  await pressControl('Issue invoice');
  await pressControl('Continue without them');

  expect(await screen.findByRole('heading', { name: 'Invoice INV-0001' })).toBeOnTheScreen();
});

test('issuing again after a lost response makes one invoice', async () => {
  const { admin, phone } = await launchAsAdmin(createSentQuotation);
  await fillInvoice();
  phone.network.failNextRequest(/POST .*issue/, 'drop-response');
  await chooseMenuAction('Issue', 'Issue invoice');
  await screen.findAllByText('You’re offline');

  await chooseMenuAction('Issue', 'Issue invoice');

  await screen.findByRole('heading', { name: 'Invoice INV-0001' });
  expect((await admin.callApi('GET', '/invoices')).items).toHaveLength(1);
});

test('a draft that is edited and saved again after a lost response is stored once', async () => {
  const { admin, phone } = await launchAsAdmin();
  await fillInvoice();
  phone.network.failNextRequest(/POST .*invoices$/, 'drop-response');
  await pressControl('Save draft');
  await screen.findAllByText('You’re offline');

  await fillField('Quantity', '4');
  await pressControl('Save draft');

  await screen.findByRole('heading', { name: 'Draft invoice' });
  expect((await admin.callApi('GET', '/invoices')).items).toMatchObject([{ total: '444.00' }]);
});

test('trying the list again loads its totals too', async () => {
  const { admin, phone } = await launchAsAdmin(createIssuedInvoice);
  await waitForEventStream(admin);
  phone.network.refuseNextRequest(/GET .*invoices/, 429, 'too_many_attempts');
  phone.network.refuseNextRequest(/GET .*receivables/, 429, 'too_many_attempts');
  await openSalesSegment('Invoices');
  await screen.findByText('This didn’t load');
  await waitForTextToDisappear('–');

  await pressControl('Try again');

  expect(await screen.findByLabelText('Unpaid: $333.00')).toBeOnTheScreen();
});

test('an undone delivery can be marked again', async () => {
  await launchAsAdmin(async (admin) => {
    const { id } = await createStockInvoice(admin);
    await admin.callApi('POST', `/invoices/${id}/deliver`);
  });
  await openSalesRecord('Invoices');

  await chooseMenuAction('Undo delivery');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Mark as delivered' })).toBeOnTheScreen();
});

test('a manager reads an invoice without its actions', async () => {
  const admin = await createAdmin();
  await createStockInvoice(admin);
  await launchApp(await admin.addMember('Mo Manager', ['management']));

  await openSalesRecord('Invoices');

  await screen.findByLabelText('Balance due: $333.00');
  expect(screen.queryByRole('button', { name: /Record payment|Mark as delivered/ })).toBeNull();
});

test('a voided invoice is corrected by issuing its duplicate', async () => {
  await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  await chooseMenuAction('Void invoice');
  await pressControl('Void');
  await screen.findByLabelText('Invoice total: $333.00');

  await chooseMenuAction('Duplicate');
  await chooseMenuAction('Issue', 'Issue invoice');

  expect(await screen.findByRole('heading', { name: 'Invoice INV-0002' })).toBeOnTheScreen();
});

test('a reminder is noted on its invoice', async () => {
  await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  await chooseMenuAction('Send a reminder');
  await fillField('To', 'dana@alder.example ');

  await pressControl('Send email');

  expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
});

test('the PDF opens in the share sheet', async () => {
  const { phone } = await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');

  await pressControl('Share PDF');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ name: 'Invoice INV-0001.pdf' }]));
  expect(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()).toMatch(/^%PDF/);
});

test('an invoice is shared to a channel as a card', async () => {
  const { admin, channel } = await createTeam();
  const invoice = await createIssuedInvoice(admin);
  await launchApp(admin);
  await openSalesRecord('Invoices');

  await chooseMenuAction('Share to channel');
  await pressControl('general', 'radio');

  await screen.findByText('Shared in chat');
  expect(await fetchMessages(admin, channel)).toMatchObject([{ cardId: invoice.id }]);
});

test('invoices are exported through the share sheet', async () => {
  const admin = await createAdmin();
  await createIssuedInvoice(admin);
  const phone = await launchApp(admin);
  await openTab('Sales');

  await chooseMenuAction('Export invoices', 'Import or export');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()).toContain('INV-0001');
});
