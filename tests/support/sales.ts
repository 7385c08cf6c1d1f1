import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillField, openTab, pressControl } from './actions';
import { createAdmin } from './api';
import { launchApp } from './phone';

export async function launchAsAdmin(createRecords?) {
  const admin = await createAdmin();
  const record = await createRecords?.(admin);
  return { admin, record, phone: await launchApp(admin) };
}

export async function openSalesSegment(name) {
  await openTab('Sales');
  await openTab(name);
}

/** Opens the only quotation or invoice. */
export async function openSalesRecord(segmentName) {
  await openSalesSegment(segmentName);
  await pressControl(/^Alder Hotels/);
}

export async function startQuotation() {
  await openSalesSegment('Quotes');
  await pressControl('New quotation');
  await pressControl(/^Lobby/);
}

export async function addCustomerInline(name) {
  await pressControl('Customer');
  await fillField('Search or type a new name', name);
  await pressControl(`Add “${name}”`);
}

export async function fillLine({ description, quantity, unitPrice, taxPct }) {
  await fillField('Description', description);
  await fillField('Quantity', quantity);
  await fillField('Unit price', unitPrice);
  await fillField('Tax %', taxPct);
}

export async function fillPayment(amount) {
  await pressControl('Record payment');
  await fillField('Amount', amount);
  await pressControl('Method');
  await pressControl('Bank transfer', 'radio');
}

export async function submitPayment(amount) {
  await fillPayment(amount);
  await pressControl('Record payment');
}

export async function chooseMenuAction(action, menuName = 'More actions') {
  await pressControl(menuName);
  await pressControl(action);
}

export async function drawSignature() {
  await screen.findByLabelText('Signature pad');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, x: 40, y: 100 },
      { state: State.ACTIVE, x: 40, y: 100 },
      { state: State.ACTIVE, x: 140, y: 30 },
      { state: State.ACTIVE, x: 260, y: 110 },
      { state: State.END, x: 260, y: 110 },
    ]),
  );
}
