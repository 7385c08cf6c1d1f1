import type { ImportResponse } from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

const TICKET_FILE = `Summary,Issue key,Status,Priority,Assignee,Story points,Due date
Dealer map,OLD-1,In Progress,Highest,Maya Okafor,5,03/04/2027
Press kit,OLD-2,Waiting for photos,Low,Dana Kerr,2,
Cookie banner,OLD-3,To Do,Medium,,40,
Spring catalogue,OLD-4,Done,High,Maya Okafor,8,05/04/2027`;

// "Łukasz Testowy" in Windows-1250.
const LEGACY_LEAD_FILE = Buffer.from('Name\n\xa3ukasz Testowy', 'latin1');

async function chooseFile(phone: Phone, buffer: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose a spreadsheet');
  const name = 'Website relaunch, everything, exported in March.csv';
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Shows a state that the worker passes too quickly, or reaches only by a fault. */
async function overrideImportFields(phone: Phone, fields: Partial<ImportResponse>): Promise<void> {
  await phone.page.route(/api\/imports\//, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

export const scenarios: Scenarios = {
  async leads(phone) {
    await phone.signUp();
    await phone.openTab('Sales');
    await phone.pressControl('Import leads');
    await chooseFile(phone, Buffer.from([0xd0, 0xcf, 0, 0]));
    await phone.waitForText('This file can’t be read');
    await phone.captureScreen('unreadable-file');
    await chooseFile(phone, LEGACY_LEAD_FILE);
    await phone.waitForText('1 row');
    await phone.captureScreen('code-page');
    await phone.pressControl('Alphabet');
    await phone.captureScreen('code-page-options');
    await phone.pressControl('Łukasz', 'radio');
    await phone.waitForText('Import 1 lead');
    await phone.captureScreen('code-page-chosen');
    await overrideImportFields(phone, {
      status: 'failed',
      failureMessage: 'Something went wrong. Try again.',
    });
    await phone.pressControl('Import 1 lead');
    await phone.waitForText('Nothing was imported');
    await phone.captureScreen('failed');
    await overrideImportFields(phone, { status: 'running', importedCount: 0 });
    await phone.pressControl('Import 1 lead');
    await phone.saveScreenshot('running');
    await phone.page.unrouteAll({ behavior: 'wait' });
  },

  async tickets(phone) {
    await phone.signUp();
    await phone.callApi('POST', '/projects', { name: 'Website', key: 'WEB' });
    await phone.openTab('Board');
    await phone.pressControl('Import tickets');
    await phone.captureScreen('choose-file');
    await phone.setOffline(true);
    await phone.captureScreen('offline');
    await phone.setOffline(false);
    await chooseFile(phone, Buffer.from(TICKET_FILE));
    await phone.waitForText('4 rows');
    await phone.captureScreen('questions');
    await phone.pressControl('03/04/2027');
    await phone.captureScreen('date-question');
    await phone.pressControl('3 April', 'radio');
    await phone.pressControl('Waiting for photos');
    await phone.pressControl('Backlog', 'radio');
    await phone.waitForText('Import 3 tickets');
    await phone.captureScreen('review');
    await phone.page.getByText('Preview of row 2').scrollIntoViewIfNeeded();
    await phone.captureScreen('preview');
    await phone.pressControl('Import 3 tickets');
    await phone.waitForText('3 tickets imported');
    await phone.captureScreen('result');
  },
};
