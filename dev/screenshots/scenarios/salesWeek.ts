import { randomUUID } from 'node:crypto';

import type { InviteResponse } from '../../../src/api/generated';
import { DEMO_PASSWORD, type Phone, type Scenarios } from '../Phone';

const SIGNER_EMAIL = 'nora@fennel.example';
const PAYER_EMAIL = 'accounts@fennel.example';

/** Sets the company up as its admin would, and returns the salesperson's invite. */
async function prepareCompany(phone: Phone): Promise<InviteResponse> {
  await phone.signUp('Halden Lighting');
  await phone.callApi('PUT', '/billing-profile', {
    legalName: 'Halden Lighting',
    address: '18 Tannery Row',
    taxNumber: '',
    paymentInstructions: 'Example Bank, account 0004471902',
    checkoutUrl: null,
    logoFileId: null,
  });
  const category = await phone.callApi<{ id: string }>('POST', '/inventory/categories', {
    name: 'Fixtures',
  });
  await phone.callApi('POST', '/inventory/items', {
    categoryId: category.id,
    sku: 'FX-1042',
    name: 'Arc pendant, brass',
    quantity: 40,
    reorderLevel: 5,
    unit: 'pcs',
    salePrice: '185',
    taxPct: '11',
  });
  return phone.callApi('POST', '/invites', {
    email: `${randomUUID().slice(0, 8)}@halden.example`,
    dashboardRoles: ['sales'],
  });
}

async function pressControls(phone: Phone, ...names: string[]): Promise<void> {
  for (const name of names) {
    await phone.pressControl(name);
  }
}

async function followMailLink(phone: Phone, name: string): Promise<void> {
  await phone.page.goto(String(await phone.page.getByRole('link', { name }).getAttribute('href')));
}

async function joinWorkspace(phone: Phone, invite: InviteResponse): Promise<void> {
  await phone.page.goto(new URL('/metadata.json', phone.page.url()).href);
  await phone.page.evaluate('localStorage.clear()');
  await phone.openApp();
  await phone.pressControl('Create account');
  await phone.fillField('Full name', 'Elena Sato');
  await phone.fillField('Email', invite.email);
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressControl('Create account');
  await phone.fillField('Invite code', invite.code);
  await phone.pressControl('Accept invite');
  await phone.openTab('Sales');
  await phone.captureScreen('01-joined');
}

async function convertLead(phone: Phone): Promise<void> {
  await phone.pressControl('Add lead');
  await phone.fillField('Name', 'Nora Fennel');
  await phone.fillField('Company', 'Fennel Hotels');
  await phone.fillField('Email', SIGNER_EMAIL);
  await pressControls(phone, 'Referral', 'Save lead');
  await phone.captureScreen('02-lead');
  await pressControls(phone, 'Nora Fennel', 'Convert to deal');
  await phone.fillField('Deal title', 'Lobby pendants');
  await phone.pressControl('Create deal');
  await phone.fillField('Add a note', 'They want brass, before spring.');
  await phone.pressControl('Save note');
  await phone.captureScreen('03-deal');
}

async function sendQuotation(phone: Phone): Promise<void> {
  await pressControls(phone, 'New quotation', 'From inventory', 'Arc pendant');
  await phone.fillField('Quantity', '24');
  await phone.captureScreen('04-quotation');
  await pressControls(phone, 'Send for signature', 'Send by email', 'Send email');
  await phone.waitForText('Email is on its way');
  await phone.captureScreen('05-sent');
}

async function signAsCustomer(phone: Phone): Promise<void> {
  await phone.captureMail('06-signing-mail', SIGNER_EMAIL);
  await followMailLink(phone, 'Review and sign');
  await phone.fillField('Full name', 'Nora Fennel');
  await pressControls(phone, 'Type instead', 'Sign quotation');
  await phone.waitForText('Quotation signed');
  await phone.saveScreenshot('07-signed');
}

async function sendInvoice(phone: Phone): Promise<void> {
  await phone.openApp();
  await phone.pressControl('Inbox, 1');
  await phone.captureScreen('08-inbox');
  await phone.page.getByText('Quotation Q-0001 was signed').click();
  await phone.pressControl('Create invoice');
  await phone.captureScreen('09-draft-invoice');
  await phone.pressControl('Issue invoice');
  await phone.waitForText('Issue this invoice?');
  await pressControls(phone, 'Issue', 'Mark as delivered', 'Deduct stock');
  await phone.waitForText('Stock was deducted');
  await phone.pressControl('More actions');
  await phone.captureScreen('10-delivered');
  await pressControls(phone, 'Undo delivery', 'Cancel', 'Create payment link', 'Send by email');
  await phone.fillField('To', PAYER_EMAIL);
  await phone.pressControl('Send email');
  await phone.waitForText('Email is on its way');
}

async function payAsCustomer(phone: Phone): Promise<void> {
  await phone.captureMail('11-invoice-mail', PAYER_EMAIL);
  await followMailLink(phone, 'View invoice');
  await phone.fillField('Payment reference', 'TR-20931');
  await phone.saveScreenshot('12-payment-form');
  await phone.pressControl('Report payment');
  await phone.waitForText('You reported');
  await phone.saveScreenshot('13-payment-reported');
}

async function confirmPayment(phone: Phone): Promise<void> {
  await phone.openApp();
  await phone.pressControl('Inbox, 1');
  await phone.page.getByText('Fennel Hotels reported a payment').click();
  await phone.captureScreen('14-report');
  await phone.pressControl('Confirm payment');
  await phone.waitForText('Payments');
  await phone.captureScreen('15-settled');
  await phone.openApp();
  await phone.openTab('More');
  await phone.pressControl('Dashboard');
  await phone.captureScreen('16-dashboard');
}

export const scenarios: Scenarios = {
  async inviteToSettledInvoice(phone) {
    await joinWorkspace(phone, await prepareCompany(phone));
    await convertLead(phone);
    await sendQuotation(phone);
    await signAsCustomer(phone);
    await sendInvoice(phone);
    await payAsCustomer(phone);
    await confirmPayment(phone);
  },
};
