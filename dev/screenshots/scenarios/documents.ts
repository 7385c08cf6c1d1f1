import type { Phone, Scenarios } from '../Phone';

const LONG_NAME =
  'Angebot Müller & Söhne für die Beleuchtung der Hotellobby, überarbeitete Fassung';
const MEGABYTE = 1024 * 1024;

async function openDocuments(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Documents');
}

async function pickFiles(phone: Phone, sizesByName: Record<string, number>): Promise<void> {
  await phone.pressControl('Upload files');
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressControl('Choose a file'),
  ]);
  await fileChooser.setFiles(
    Object.entries(sizesByName).map(([name, size]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.alloc(size),
    })),
  );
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
    await phone.pressControl('New folder');
    await phone.fillField('Name', LONG_NAME);
    await phone.captureScreen('new-folder');
    await phone.pressControl('Create folder');
    await pickFiles(phone, { 'Showroom tour.mov': 26 * MEGABYTE, [`${LONG_NAME}.pdf`]: MEGABYTE });
    await phone.waitForText('Maya · Today');
    await phone.page.route(
      /api\/documents$/,
      (route) => route.request().method() === 'POST' || route.continue(),
    );
    await pickFiles(phone, { 'Spring catalogue.pdf': 2 * MEGABYTE, 'Price list.xlsx': MEGABYTE });
    await phone.saveScreenshot('uploading');
  },

  async loadStates(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('documents', /api\/documents/, () => openDocuments(phone));
  },
};
