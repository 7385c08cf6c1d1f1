import { screen, within } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/actions';
import { createAdmin } from '../support/api';
import { chooseMessageAction, createChannel, openChannel, postMessage } from '../support/chat';
import { openInventory } from '../support/inventory';
import { launchApp } from '../support/phone';
import { drawSignature, submitPayment } from '../support/sales';

const ENQUIRY = 'Dana at Alder wants three pendants';

async function createWorkspaceWithEnquiry() {
  const admin = await createAdmin();
  await postMessage(admin, await createChannel(admin, 'sales'), ENQUIRY);
  const category = await admin.callApi('POST', '/inventory/categories', { name: 'Fixtures' });
  await admin.callApi('POST', '/inventory/items', {
    categoryId: category.id,
    sku: 'FX-1',
    name: 'Arc pendant',
    quantity: 10,
    reorderLevel: 8,
    unit: 'pcs',
    salePrice: '100.00',
    taxPct: '11',
  });
  return admin;
}

async function createLeadFromMessage() {
  await openChannel('sales');
  await chooseMessageAction(ENQUIRY, 'Create lead from message');
  await fillField('Name', 'Dana Kerr');
  await fillField('Company', 'Alder Hotels');
  await pressControl('Save lead');
  await screen.findByRole('button', { name: 'Message: #sales' });
}

async function convertToDealWithChannel() {
  await pressControl('Convert to deal');
  await fillField('Deal title', 'Lobby');
  await pressControl('Create deal');
  await pressControl('Edit deal');
  await pressControl('Channel');
  await pressControl('sales', 'radio');
  await pressControl('Save deal');
}

async function sendQuotationForStockItem() {
  await pressControl('New quotation');
  await pressControl('From inventory');
  await pressControl(/^Arc pendant/);
  await screen.findByText('FX-1 · 10 pcs available');
  await fillField('Quantity', '3');
  await pressControl('Send for signature');
  await pressControl('Continue without them');
  await pressControl('Copy link');
}

async function signOnPhone() {
  await pressControl('Sign in person');
  await fillField('Full name', 'Dana Kerr');
  await drawSignature();
  await pressControl('Sign quotation');
}

async function issueAndDeliverInvoice() {
  await pressControl('Create invoice');
  await pressControl('Issue invoice');
  await pressControl('Issue');
  await pressControl('Mark as delivered');
  await pressControl('Deduct stock');
  await screen.findByText('Delivered');
}

async function closeScreens(screenCount) {
  for (let index = 0; index < screenCount; index += 1) {
    await pressControl('Back');
  }
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

test('a message becomes a paid sale on which chat, inbox, stock and dashboard agree', async () => {
  await launchApp(await createWorkspaceWithEnquiry());

  await createLeadFromMessage();
  await convertToDealWithChannel();
  await sendQuotationForStockItem();
  await signOnPhone();
  await issueAndDeliverInvoice();
  await submitPayment('333');

  expect(await screen.findByLabelText('Balance due: $0.00')).toBeOnTheScreen();
  // The invoice, the quotation, the deal and the lead.
  await closeScreens(4);
  const card = await screen.findByRole('button', { name: /Q-0001 · \$333\.00/ });
  expect(await within(card).findByText('Invoiced')).toBeOnTheScreen();
  await closeScreens(1);
  await pressControl(/^Inbox/);
  expect(await screen.findByText('Quotation Q-0001 was signed')).toBeOnTheScreen();
  await closeScreens(1);
  await openInventory();
  const itemRow = await screen.findByRole('button', { name: /FX-1/ });
  expect(await within(itemRow).findByText('7')).toBeOnTheScreen();
  await closeScreens(1);
  await pressControl('Dashboard');
  await expectButton('Invoiced: $333');
  await expectButton('Paid: $333');
  await expectButton('Win rate: 100%');
  await expectButton('Low-stock items: 1');
});
