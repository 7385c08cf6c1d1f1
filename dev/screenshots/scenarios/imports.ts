import type { Scenarios } from '../Phone';

const TICKET_FILE = `Summary,Issue key,Status,Priority,Assignee,Story points,Due date
Dealer map,OLD-1,In Progress,Highest,Maya Okafor,5,03/04/2027
Press kit,OLD-2,Waiting for photos,Low,Dana Kerr,2,
Cookie banner,OLD-3,To Do,Medium,,40,
Spring catalogue,OLD-4,Done,High,Maya Okafor,8,05/04/2027`;

export const scenarios: Scenarios = {
  async tickets(phone) {
    await phone.signUp();
    await phone.callApi('POST', '/projects', { name: 'Website', key: 'WEB' });
    await phone.openTab('Board');
    await phone.pressControl('Import tickets');
    await phone.captureScreen('choose-file');
    await phone.setOffline(true);
    await phone.captureScreen('offline');
    await phone.setOffline(false);
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.pressControl('Choose a spreadsheet');
    await (
      await fileChooser
    ).setFiles({
      name: 'Website relaunch, all issues, exported in March.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(TICKET_FILE),
    });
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
