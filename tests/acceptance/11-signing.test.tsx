import { act, screen } from '@testing-library/react-native';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { pressControl } from '../support/actions';
import { createAdmin } from '../support/api';
import { launchApp } from '../support/phone';
import { openSalesRecord } from '../support/sales';
import { createSentQuotation } from '../support/salesRecords';

async function signInChromium(signingUrl, signerName) {
  const { stdout } = await promisify(execFile)('node_modules/.bin/tsx', [
    'tests/support/signInChromium.ts',
    signingUrl,
    signerName,
  ]);
  return stdout;
}

test('a quotation that an external signer signs through its link can no longer be edited', async () => {
  const admin = await createAdmin();
  const quotation = await createSentQuotation(admin);
  const phone = await launchApp(admin);
  await openSalesRecord('Quotes');
  await pressControl('Send link');
  await pressControl('Share link');

  const pageHeading = await act(() => signInChromium(phone.sharedTexts[0], 'Dana Kerr'));

  expect(pageHeading).toBe('Quotation signed');
  expect(await screen.findByText('Signed by Dana Kerr')).toBeOnTheScreen();
  await pressControl('More actions');
  await screen.findByRole('button', { name: 'Duplicate' });
  expect(screen.queryByRole('button', { name: 'Edit quotation' })).toBeNull();
  await expect(
    admin.callApi('PATCH', `/quotations/${quotation.id}`, { terms: 'Net 14' }),
  ).rejects.toThrow('quotation_read_only');
});
