import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTeam, fetchMessages } from '../../support/chat';
import { InMemoryFileSystem } from '../../support/InMemoryFileSystem';
import { launchApp } from '../../support/phone';
import { chooseMenuAction } from '../../support/sales';
import { createIssuedInvoice } from '../../support/salesRecords';

async function openDocuments(user) {
  const phone = await launchApp(user ?? (await createAdmin()));
  await openTab('More');
  await pressControl('Documents');
  await screen.findByRole('button', { name: 'Upload files' });
  return phone;
}

function uploadStagedFiles() {
  return chooseMenuAction('Choose a file', 'Upload files');
}

async function uploadFile(phone, name, content = 'content') {
  phone.stagePickedFile(name, content);
  await uploadStagedFiles();
  await screen.findByRole('button', { name });
}

function countUploadRequests(phone) {
  return phone.network.requests.filter((request) => request === 'POST /api/documents').length;
}

/** Makes the next transfer stop at half of the file until it is aborted. */
function stallNextUpload(phone) {
  jest
    .spyOn(phone.fileSystem, 'uploadFile')
    .mockImplementationOnce((_file, { signal, onProgress }) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
}

async function createFolder(name) {
  await pressControl('New folder');
  await fillField('Name', name);
  await pressControl('Create folder');
}

test('a file over 25 MB is refused before upload, and the others arrive', async () => {
  const phone = await openDocuments();
  phone.stagePickedFile('Tour.mov', Buffer.alloc(25 * 1024 * 1024 + 1));

  await uploadFile(phone, 'Notes.txt');

  expect(screen.getByText('Not uploaded: over the 25 MB limit')).toBeOnTheScreen();
  expect(countUploadRequests(phone)).toBe(1);
});

test('an upload whose response was lost is retried without a duplicate', async () => {
  const admin = await createAdmin();
  const phone = await openDocuments(admin);
  phone.network.failNextRequest(/POST \/api\/documents/, 'drop-response');
  phone.stagePickedFile('Notes.txt', 'content');

  await uploadStagedFiles();

  await waitFor(() => expect(countUploadRequests(phone)).toBe(2));
  await waitFor(() => expect(screen.queryAllByLabelText('Cancel Notes.txt').length).toBe(0));
  expect(await admin.callApi('GET', '/document-count')).toEqual({ fileCount: 1 });
});

test('a waiting upload that is cancelled is never sent', async () => {
  const admin = await createAdmin();
  const phone = await openDocuments(admin);
  const releaseResponse = phone.network.holdNextResponse(/POST \/api\/documents/);
  ['First.txt', 'Second.txt', 'Third.txt'].forEach((name) =>
    phone.stagePickedFile(name, 'content'),
  );
  await uploadStagedFiles();

  await pressControl('Cancel Second.txt');
  releaseResponse();

  await screen.findByRole('button', { name: 'Third.txt' });
  expect(await admin.callApi('GET', '/document-count')).toEqual({ fileCount: 2 });
});

test('cancelling a running upload aborts it and starts the next', async () => {
  const admin = await createAdmin();
  const phone = await openDocuments(admin);
  stallNextUpload(phone);
  ['First.txt', 'Second.txt'].forEach((name) => phone.stagePickedFile(name, 'content'));
  await uploadStagedFiles();
  await screen.findByText('50% of 1 KB');

  await pressControl('Cancel First.txt');

  await screen.findByRole('button', { name: 'Second.txt' });
  expect(await admin.callApi('GET', '/document-count')).toEqual({ fileCount: 1 });
});

test('an upload that is interrupted by closing the app finishes after a restart', async () => {
  const admin = await createAdmin();
  const phone = await openDocuments(admin);
  stallNextUpload(phone);
  const pickedFile = phone.stagePickedFile('Notes.txt', 'content');
  await uploadStagedFiles();
  await screen.findByText('50% of 1 KB');
  phone.fileSystem.deleteFile(pickedFile);

  await phone.restartApp();

  await waitFor(async () =>
    expect(await admin.callApi('GET', '/document-count')).toEqual({ fileCount: 1 }),
  );
});

test('an upload whose folder is deleted meanwhile goes to the top level', async () => {
  const admin = await createAdmin();
  const folder = await admin.callApi('POST', '/folders', { name: 'Contracts' });
  const phone = await openDocuments(admin);
  await pressControl('Contracts, Empty');
  await screen.findByText('This folder is empty');
  phone.setAirplaneMode(true);
  phone.stagePickedFile('Notes.txt', 'content');
  await uploadStagedFiles();
  await screen.findByText('Waiting');
  await admin.callApi('DELETE', `/folders/${folder.id}`);

  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect((await admin.callApi('GET', '/documents')).items).toMatchObject([{ folderId: null }]),
  );
});

test('a renamed file opens in the share sheet under its new name', async () => {
  const phone = await openDocuments();
  await uploadFile(phone, 'Notes.txt');
  await chooseMenuAction('Rename', 'Actions for Notes.txt');
  await fillField('Name', 'Minutes');
  await pressControl('Save name');

  await chooseMenuAction('Open or save', 'Actions for Minutes.txt');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ name: 'Minutes.txt' }]));
});

test('a file moves into a new folder', async () => {
  const phone = await openDocuments();
  await uploadFile(phone, 'Notes.txt');
  await createFolder('Contracts');
  await waitForTextToDisappear('Create folder');

  await chooseMenuAction('Move', 'Actions for Notes.txt');
  fireEvent.press(
    await within(await screen.findByLabelText('Move to Documents')).findByText('Contracts'),
  );
  await pressControl('Move here');

  expect(await screen.findByRole('button', { name: 'Contracts, 1 file' })).toBeOnTheScreen();
});

test('a duplicate folder name is explained beside the field', async () => {
  const admin = await createAdmin();
  await admin.callApi('POST', '/folders', { name: 'Contracts' });
  await openDocuments(admin);

  await createFolder('contracts');

  expect(
    await screen.findByHintText('A folder with this name is already there.'),
  ).toHaveDisplayValue('contracts');
});

test('a deleted file comes back from the trash', async () => {
  const phone = await openDocuments();
  await uploadFile(phone, 'Notes.txt');
  await chooseMenuAction('Delete file', 'Actions for Notes.txt');
  await pressControl('Delete');
  await screen.findByText('No documents yet');
  await pressControl('Trash');

  await chooseMenuAction('Restore', 'Actions for Notes.txt');

  await screen.findByText('The trash is empty');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Notes.txt' })).toBeOnTheScreen();
});

test('a file is shared to a channel', async () => {
  const { admin, channel } = await createTeam();
  await uploadFile(await openDocuments(admin), 'Notes.txt');

  await chooseMenuAction('Share to channel', 'Actions for Notes.txt');
  await pressControl('general', 'radio');

  await screen.findByText('File shared');
  expect(await fetchMessages(admin, channel)).toMatchObject([
    { attachments: [{ name: 'Notes.txt' }] },
  ]);
});

test('a damaged PDF cannot be sent for signature', async () => {
  await uploadFile(await openDocuments(), 'Lease.pdf', '%PDF-1.7 truncated');
  await pressControl('Lease.pdf');

  await pressControl('Request signature');

  expect(await screen.findByText(/^This file is damaged/)).toBeOnTheScreen();
});

test('a PDF that is signed in person shows as signed in the list', async () => {
  const admin = await createAdmin();
  const invoice = await createIssuedInvoice(admin);
  const fileSystem = new InMemoryFileSystem();
  const pdf = await fileSystem.downloadFile({
    url: `${process.env.TEST_SERVER_URL}/api/invoices/${invoice.id}/pdf`,
    headers: admin.headers,
  });
  await uploadFile(await openDocuments(admin), 'Lease.pdf', fileSystem.readFile(pdf));
  await pressControl('Lease.pdf');
  await chooseMenuAction('Copy link', 'Request signature');

  await pressControl('Sign in person');
  await fillField('Full name', 'Dana Kerr');
  await pressControl('Type instead');
  await pressControl('Sign document');

  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Lease.pdf · Signed' })).toBeOnTheScreen();
});
