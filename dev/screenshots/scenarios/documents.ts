import type { Phone, Scenarios } from '../Phone';
import { pickFiles } from '../pickFiles';

const LONG_NAME =
  'Angebot Müller & Söhne für die Beleuchtung der Hotellobby, überarbeitete Fassung';
const MEGABYTE = 1024 * 1024;

async function openDocuments(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Documents');
}

export const scenarios: Scenarios = {
  async browsing(phone) {
    await phone.signIn('maya');
    await openDocuments(phone);
    await phone.captureScreen('documents');
    await phone.pressControl('Trash');
    await phone.captureScreen('trash');
    await phone.pressControl('Back');
    await phone.pressControl('Contracts');
    await phone.captureScreen('folder');
    await phone.pressControl('Kestrel');
    await phone.captureScreen('document-signed');
    await phone.pressControl('More actions');
    await phone.captureScreen('document-menu');
    await phone.pressControl('Move');
    await phone.captureScreen('move');
  },

  async photo(phone) {
    await phone.signIn('maya');
    await openDocuments(phone);
    await phone.pressControl('Search documents');
    await phone.fillField('File name', 'zebra');
    await phone.waitForText('Nothing matches');
    await phone.captureScreen('search-empty');
    await phone.fillField('File name', 'alder');
    await phone.waitForText('north wall');
    await phone.captureScreen('search');
    await phone.pressControl('Alder lobby');
    await phone.captureScreen('photo');
    await phone.pressControl('View full screen');
    await phone.captureScreen('photo-viewer');
  },

  async signing(phone) {
    await phone.signIn('maya');
    await openDocuments(phone);
    await phone.pressControl('Alder & Finch');
    await phone.captureScreen('document-sent');
    await Promise.all([
      phone.page.waitForResponse(/pages\/1/),
      phone.pressControl('Sign in person'),
    ]);
    await phone.captureScreen('signature');
  },

  async uploads(phone) {
    await phone.signUp();
    await openDocuments(phone);
    await phone.captureScreen('empty');
    await phone.pressControl('Trash');
    await phone.captureScreen('trash-empty');
    await phone.pressControl('Back');
    await phone.pressControl('New folder');
    await phone.captureScreen('new-folder');
    await phone.fillField('Name', LONG_NAME);
    await phone.pressControl('Create folder');
    await pickFiles(phone, 'Upload files', {
      'Showroom tour.mov': 26 * MEGABYTE,
      [`${LONG_NAME}.pdf`]: MEGABYTE,
    });
    await phone.waitForText('Maya · Today');
    await phone.page.route(
      /api\/documents$/,
      (route) => route.request().method() === 'POST' || route.continue(),
    );
    await pickFiles(phone, 'Upload files', {
      'Spring catalogue.pdf': 2 * MEGABYTE,
      'Price list.xlsx': MEGABYTE,
    });
    await phone.page.getByText('Waiting').last().scrollIntoViewIfNeeded();
    await phone.saveScreenshot('uploading');
    await phone.pressControl(`${LONG_NAME}.pdf`);
    await phone.captureScreen('document-long');
  },

  async loadStates(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('documents', /api\/documents/, () => openDocuments(phone));
    await phone.captureLoadStates('document', /api\/documents\//, async () => {
      await openDocuments(phone);
      await phone.pressControl('Q2 forecast');
    });
    await phone.captureLoadStates('search', /api\/documents\?query/, async () => {
      await openDocuments(phone);
      await phone.pressControl('Search documents');
      await phone.fillField('File name', 'alder');
    });
    await phone.captureLoadStates('trash', /api\/trash/, async () => {
      await openDocuments(phone);
      await phone.pressControl('Trash');
    });
  },
};
