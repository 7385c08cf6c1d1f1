import { screen } from '@testing-library/react-native';

import { createAdmin } from '../support/api';
import { launchApp } from '../support/phone';
import { fillLine, startQuotation } from '../support/sales';
import { createDeal } from '../support/salesRecords';

test('a quotation line of 3 × 100.00 at 11% tax shows a total of 333.00', async () => {
  const admin = await createAdmin();
  await createDeal(admin);
  await launchApp(admin);
  await startQuotation();

  await fillLine({
    description: 'On-site setup',
    quantity: '3',
    unitPrice: '100.00',
    taxPct: '11',
  });

  expect(await screen.findByLabelText('Line total: $333.00')).toBeOnTheScreen();
});
