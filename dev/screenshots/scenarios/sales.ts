import type { DealResponse, InvoiceResponse } from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

const LONG_NAME = 'Internationale Gesellschaft für Beleuchtungstechnik und Innenarchitektur mbH';
const LONG_LINE = {
  description: `Hand-finished brass chandelier for ${LONG_NAME}`,
  quantity: '99999.99',
  unitPrice: '8765432.10',
  taxPct: '9.975',
};

async function openSegment(phone: Phone, name: string, ...controlNames: string[]): Promise<void> {
  await phone.openTab('Sales');
  await phone.openTab(name);
  for (const controlName of controlNames) {
    await phone.pressControl(controlName);
  }
}

async function pressAndCapture(
  phone: Phone,
  controlName: string,
  screenName: string,
): Promise<void> {
  await phone.pressControl(controlName);
  await phone.captureScreen(screenName);
}

export const scenarios: Scenarios = {
  async leads(phone) {
    await phone.signIn('maya');
    await openSegment(phone, 'Leads');
    await phone.captureScreen('leads');
    await pressAndCapture(phone, 'Import or export', 'spreadsheet-menu');
    await phone.pressControl('Import leads');
    await phone.pressControl('Close');
    await pressAndCapture(phone, 'Clara Whitby', 'lead');
    await pressAndCapture(phone, 'Convert to deal', 'lead-conversion');
    await phone.pressControl('Close');
    await pressAndCapture(phone, 'Edit lead', 'lead-form');
  },

  async deals(phone) {
    await phone.signIn('maya');
    await openSegment(phone, 'Deals');
    await phone.captureScreen('deals');
    await pressAndCapture(phone, 'Lobby pendants', 'deal');
    await pressAndCapture(phone, 'Edit deal', 'deal-form');
    await pressAndCapture(phone, 'Customer', 'customer-picker');
  },

  async customers(phone) {
    await phone.signIn('maya');
    await phone.openTab('Sales');
    await pressAndCapture(phone, 'Customers', 'customers');
    await pressAndCapture(phone, 'Tern Architects', 'customer');
    await pressAndCapture(phone, 'Record payment', 'customer-payment');
    await phone.pressControl('Close');
    await pressAndCapture(phone, 'Edit customer', 'customer-form');
  },

  async quotations(phone) {
    await phone.signIn('maya');
    await openSegment(phone, 'Quotes');
    await phone.captureScreen('quotations');
    await pressAndCapture(phone, 'Saltwater Bistro, Q-0038', 'quotation-signed');
    await phone.pressControl('Back');
    await pressAndCapture(phone, 'Saltwater Bistro, Q-0039', 'quotation-declined');
    await phone.pressControl('Back');
    await pressAndCapture(phone, 'Alder', 'quotation-draft');
    await phone.pressControl('Edit');
    await pressAndCapture(phone, 'On-site setup', 'quotation-editor');
    await pressAndCapture(phone, 'Room controller', 'quotation-editor-stock');
    await pressAndCapture(phone, 'From inventory', 'item-picker');
  },

  async signature(phone) {
    await phone.signIn('maya');
    await openSegment(phone, 'Quotes');
    await pressAndCapture(phone, 'Kestrel', 'quotation-sent');
    await pressAndCapture(phone, 'Sign in person', 'signature');
    await phone.pressControl('Sign quotation');
    await phone.page.getByText('Signing records your name').scrollIntoViewIfNeeded();
    await phone.captureScreen('signature-errors');
    await phone.pressControl('Close');
    await pressAndCapture(phone, 'Send link', 'signing-link');
    await pressAndCapture(phone, 'Send by email', 'signing-mail');
  },

  async invoices(phone) {
    await phone.signIn('maya');
    await openSegment(phone, 'Invoices');
    await phone.captureScreen('invoices');
    await pressAndCapture(phone, 'Marlow', 'invoice');
    await phone.pressControl('Record payment');
    await phone.fillField('Amount', '2,500.00');
    await phone.pressControl('Method');
    await phone.pressControl('Cash', 'radio');
    await pressAndCapture(phone, 'Record payment', 'payment-error');
    await pressAndCapture(phone, 'Close', 'payment-discard');
    await phone.pressControl('Discard');
    await pressAndCapture(phone, 'Bank transfer', 'payment');
    await pressAndCapture(phone, 'Reverse payment', 'payment-reversal');
  },

  async delivery(phone) {
    await phone.signUp();
    const category = await phone.callApi<{ id: string }>('POST', '/inventory/categories', {
      name: 'Electronics',
    });
    const item = await phone.callApi<{ id: string }>('POST', '/inventory/items', {
      categoryId: category.id,
      sku: 'EL-0310',
      name: 'Room controller',
      quantity: 5,
      reorderLevel: 5,
      unit: 'pcs',
    });
    const lines = [
      { itemId: item.id, description: 'Room controller', quantity: '6', unitPrice: '240' },
    ];
    const { id } = await phone.callApi<InvoiceResponse>('POST', '/invoices', {
      customerName: 'Penny Books',
      lines,
      issueDate: '2020-11-28',
      dueDate: '2020-12-28',
    });
    await phone.callApi('POST', `/invoices/${id}/issue`);
    await openSegment(phone, 'Invoices', 'Penny Books', 'Mark as delivered');
    await pressAndCapture(phone, 'Deduct stock', 'delivery-short');
    await pressAndCapture(phone, 'More actions', 'invoice-menu');
  },

  async firstInvoice(phone) {
    await phone.signUp();
    for (const segment of ['Leads', 'Deals', 'Quotes', 'Invoices']) {
      await openSegment(phone, segment);
      await phone.captureScreen(`empty-${segment.toLowerCase()}`);
    }
    await pressAndCapture(phone, 'Customers', 'empty-customers');
    await phone.pressControl('Back');
    await phone.pressControl('New invoice');
    await pressAndCapture(phone, 'Issue invoice', 'invoice-editor-errors');
    await phone.pressControl('Customer');
    await phone.fillField('Search or type a new name', 'Penny Books');
    await phone.pressControl('Add “');
    await phone.fillField('Description', 'Lighting plan');
    await phone.fillField('Unit price', '850');
    await pressAndCapture(phone, 'Issue invoice', 'billing-prompt');
    await pressAndCapture(phone, 'Add billing details', 'billing-profile');
  },

  async longValues(phone) {
    await phone.signUp();
    const fields = { customerName: LONG_NAME, lines: [LONG_LINE] };
    await phone.callApi('POST', '/leads', {
      name: LONG_NAME,
      company: LONG_NAME,
      source: LONG_NAME,
    });
    const deal = await phone.callApi<DealResponse>('POST', '/deals', {
      ...fields,
      title: LONG_NAME,
      value: '987654321098.76',
    });
    await phone.callApi('POST', '/quotations', {
      ...fields,
      dealId: deal.id,
      validUntil: '2199-12-28',
    });
    const { id } = await phone.callApi<InvoiceResponse>('POST', '/invoices', {
      ...fields,
      issueDate: '2020-11-28',
      dueDate: '2020-12-28',
    });
    await phone.callApi('POST', `/invoices/${id}/issue`);
    const { paymentLinkUrl } = await phone.callApi<InvoiceResponse>(
      'POST',
      `/invoices/${id}/payment-link`,
    );
    await phone.page.request.post(String(paymentLinkUrl), {
      form: { amount: '123456789012', reference: LONG_NAME },
    });
    await phone.openApp();
    for (const segment of ['Leads', 'Deals', 'Quotes', 'Invoices']) {
      await openSegment(phone, segment);
      await phone.captureScreen(`long-${segment.toLowerCase()}`);
      await pressAndCapture(phone, 'Internationale', `long-${segment.toLowerCase()}-detail`);
      await phone.pressControl('Back');
    }
    await phone.pressControl('Customers');
    await pressAndCapture(phone, 'Internationale', 'long-customer');
    await phone.pressControl('Internationale');
    await phone.pressControl('Stage');
    await phone.pressControl('Lost', 'radio');
    await phone.waitForText('Why was this deal lost?');
    await phone.captureScreen('loss-reason');
  },

  async noPermission(phone) {
    await phone.signIn('noor');
    await phone.openTab('Sales');
    await phone.captureScreen('no-permission');
    await phone.signIn('sam');
    await openSegment(phone, 'Invoices');
    await phone.captureScreen('no-permission-invoices');
  },

  async loadStates(phone) {
    await phone.signIn('maya');
    for (const [name, routePattern, segment, ...controlNames] of [
      ['leads', /api\/pipelines/, 'Leads'],
      ['lead', /api\/leads\//, 'Leads', 'Clara Whitby'],
      ['deals', /api\/pipelines/, 'Deals'],
      ['deal', /api\/deals\//, 'Deals', 'Lobby pendants'],
      ['quotations', /api\/quotations/, 'Quotes'],
      ['quotation', /api\/quotations\//, 'Quotes', 'Kestrel'],
      ['signature', /api\/signing-requests/, 'Quotes', 'Kestrel', 'Sign in person'],
      ['invoices', /api\/(invoices|receivables)/, 'Invoices'],
      ['invoice', /api\/invoices\//, 'Invoices', 'Marlow'],
      ['customers', /api\/customers/, 'Leads', 'Customers'],
      [
        'customer-payment',
        /api\/invoices\?.*status/,
        'Leads',
        'Customers',
        'Tern',
        'Record payment',
      ],
      ['customer', /api\/customers\//, 'Leads', 'Customers', 'Alder'],
    ] as const) {
      await phone.captureLoadStates(`state-${name}`, routePattern, () =>
        openSegment(phone, segment, ...controlNames),
      );
    }
    await phone.captureLoadStates('state-billing-profile', /api\/billing-profile/, async () => {
      await phone.openTab('More');
      await phone.pressControl('Billing profile');
    });
  },
};
