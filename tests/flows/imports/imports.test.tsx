import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTestProject, launchBoard } from '../../support/board';
import { openInventory } from '../../support/inventory';
import { launchApp } from '../../support/phone';

async function pickItemFile(content) {
  const phone = await launchApp(await createAdmin());
  await openInventory();
  await pressControl('Import items');
  phone.stagePickedFile('stock.csv', content);
  await pressControl('Choose a spreadsheet');
  return phone;
}

test('a bad row is named, and the rest is imported', async () => {
  await pickItemFile('sku;name;quantity\r\n0017;Bolt;5\r\n18;Washer;many\r\n17;Nut;8\r\n');
  await screen.findByText('Row 3 · quantity');

  await pressControl('Import 2 items');
  await screen.findByText('2 items imported');
  await pressControl('Done');

  expect(await screen.findByText('2 items in 1 category')).toBeOnTheScreen();
});

test('the user maps a column that was not recognised', async () => {
  await pickItemFile('Nr,name\n0017,Bolt');
  await screen.findByText('Choose the column for SKU.');

  await pressControl('SKU: Choose');
  await pressControl('Nr', 'radio');

  expect(await screen.findByLabelText('SKU: 0017')).toBeOnTheScreen();
});

test('an ambiguous number waits for the user’s answer', async () => {
  await pickItemFile('sku;name;quantity\n1;Bolt;1,234');
  await screen.findByRole('button', { name: 'Import', disabled: true });

  await pressControl('1,234: Choose');
  await pressControl(/^1234/, 'radio');

  expect(await screen.findByLabelText('Quantity: 1234')).toBeOnTheScreen();
});

test('a file that is no spreadsheet is explained', async () => {
  await pickItemFile(Buffer.from([0xd0, 0xcf, 0, 0]));

  expect(await screen.findByText(/^This file can’t be read/)).toBeOnTheScreen();
});

test('a project’s tickets are exported through the share sheet', async () => {
  const project = await createTestProject();
  await project.createTicket('Retry pairing');
  const phone = await launchBoard(project.admin);

  await pressControl('Controller, Ops');
  await pressControl('Export tickets');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()).toContain(
    '"Retry pairing","","Todo"',
  );
});

test('the selected code page is shown with its spelling', async () => {
  await pickItemFile(Buffer.from('sku,name\n1,\xa3ukasz', 'latin1'));

  await pressControl('Alphabet: Choose');
  await pressControl(/^Łukasz/, 'radio');

  expect(await screen.findByRole('button', { name: 'Alphabet: Łukasz' })).toBeOnTheScreen();
});
