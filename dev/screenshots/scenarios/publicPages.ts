import type {
  DealResponse,
  DocumentPage,
  InvoicePage,
  InvoiceResponse,
  QuotationResponse,
} from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

const LINES = [
  { description: 'Arc pendant, brass', quantity: '24', unitPrice: '185', taxPct: '11' },
  { description: 'Room controller', quantity: '6', unitPrice: '240', taxPct: '11' },
  { description: 'On-site setup', quantity: '3', unitPrice: '100', taxPct: '11' },
];

async function openNewQuotation(
  phone: Phone,
  validUntil = `${new Date().getFullYear() + 1}-03-31`,
): Promise<QuotationResponse> {
  const deal = await phone.callApi<DealResponse>('POST', '/deals', {
    customerName: 'Alder & Finch Hotels',
    title: 'Lobby pendants',
    value: '0',
  });
  const { id } = await phone.callApi<QuotationResponse>('POST', '/quotations', {
    dealId: deal.id,
    lines: LINES,
    validUntil,
  });
  const quotation = await phone.callApi<QuotationResponse>('POST', `/quotations/${id}/send`);
  await phone.page.goto(String(quotation.signingUrl));
  return quotation;
}

export const scenarios: Scenarios = {
  async signing(phone) {
    await phone.signUp('Halden Lighting');
    await openNewQuotation(phone);
    await phone.fillField('Full name', 'Dana Kerr');
    await phone.saveScreenshot('sign');
    await phone.pressControl('Type instead');
    await phone.saveScreenshot('sign-typed');
    await phone.pressControl('Sign quotation');
    await phone.waitForText('Quotation signed');
    await phone.saveScreenshot('signed');
  },

  async closedLinks(phone) {
    await phone.signUp('Halden Lighting');
    await openNewQuotation(phone);
    await phone.pressControl('Decline', 'link');
    await phone.saveScreenshot('decline');
    await phone.pressControl('Decline quotation');
    await phone.saveScreenshot('declined');
    const { id } = await openNewQuotation(phone);
    await phone.callApi('PATCH', `/quotations/${id}`, { terms: 'Net 14' });
    await phone.page.reload();
    await phone.saveScreenshot('replaced');
    await phone.callApi('DELETE', `/quotations/${(await openNewQuotation(phone)).id}`);
    await phone.page.reload();
    await phone.saveScreenshot('withdrawn');
    await phone.page.goto(`${phone.serverUrl}/sign/0000`);
    await phone.saveScreenshot('not-found');
  },

  async expiredLink(phone) {
    // These zones are 25 hours apart, so today in the first has ended in the second.
    const [westernZone, easternZone] = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'];
    await phone.signUp('Halden Lighting');
    await phone.callApi('PATCH', '/workspace', { timeZone: westernZone });
    await openNewQuotation(phone, new Date().toLocaleDateString('sv', { timeZone: westernZone }));
    await phone.callApi('PATCH', '/workspace', { timeZone: easternZone });
    await phone.page.reload();
    await phone.saveScreenshot('expired');
    await phone.openApp();
    await phone.openTab('Sales');
    await phone.openTab('Quotes');
    await phone.pressControl('Alder');
    await phone.captureScreen('expired-quotation');
  },

  async longValues(phone) {
    await phone.signUp('Northern Architectural Lighting and Fixtures International');
    const { id } = await phone.callApi<InvoiceResponse>('POST', '/invoices', {
      customerName: 'Internationale Gesellschaft für Beleuchtungstechnik und Innenarchitektur mbH',
      lines: [{ ...LINES[0], quantity: '99999.99', unitPrice: '8765432.10' }],
      issueDate: '2020-11-28',
      dueDate: '2020-12-28',
    });
    await phone.callApi('POST', `/invoices/${id}/issue`);
    const invoice = await phone.callApi<InvoiceResponse>('POST', `/invoices/${id}/payment-link`);
    await phone.page.goto(String(invoice.paymentLinkUrl));
    await phone.saveScreenshot('long-values');
    await phone.callApi('POST', `/invoices/${id}/void`);
    await phone.page.reload();
    await phone.saveScreenshot('void');
  },

  async document(phone) {
    await phone.signIn('maya');
    const { items } = await phone.callApi<DocumentPage>('GET', '/documents?query=agreement');
    await phone.page.goto(String(items[0]?.signingRequest?.signingUrl), {
      waitUntil: 'networkidle',
    });
    await phone.saveScreenshot('sign-document');
  },

  async payment(phone) {
    await phone.signIn('maya');
    for (const status of ['partially_paid', 'paid']) {
      const { items } = await phone.callApi<InvoicePage>(
        'GET',
        `/invoices?query=tern&status=${status}`,
      );
      const invoice = await phone.callApi<InvoiceResponse>(
        'POST',
        `/invoices/${items[0]?.id}/payment-link`,
      );
      await phone.page.goto(String(invoice.paymentLinkUrl));
      await phone.saveScreenshot(status === 'paid' ? 'paid' : 'pay');
    }
  },
};
