import axios from 'axios';

export const SETUP_LINE = {
  description: 'On-site setup',
  quantity: '3',
  unitPrice: '100.00',
  taxPct: '11',
};

export function createDeal(user, fields = {}) {
  return user.callApi('POST', '/deals', {
    customerName: 'Alder Hotels',
    title: 'Lobby',
    value: '500.00',
    ...fields,
  });
}

/** Returns a sent quotation of 333.00. */
export async function createSentQuotation(user, fields = {}) {
  const deal = await createDeal(user);
  const { id } = await user.callApi('POST', '/quotations', {
    dealId: deal.id,
    lines: [SETUP_LINE],
    validUntil: '2199-01-01',
    ...fields,
  });
  return user.callApi('POST', `/quotations/${id}/send`);
}

/** Returns an issued invoice of 333.00. */
export async function createIssuedInvoice(user, fields = {}) {
  const { id } = await user.callApi('POST', '/invoices', {
    customerName: 'Alder Hotels',
    lines: [SETUP_LINE],
    issueDate: '2020-01-01',
    dueDate: '2199-01-01',
    ...fields,
  });
  return user.callApi('POST', `/invoices/${id}/issue`);
}

/** Submits the form of a public page, as a browser without scripts does. */
export async function submitPageForm(url, fields) {
  await axios.post(url, new URLSearchParams(fields).toString());
}
