import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PASSWORD } from './api';

/** Waits for an enabled control with `role` and `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name) {
  await pressControl(name, 'tab');
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker of the control named `name`, and chooses `date` as the platform does. */
export async function pickDateTime(name, date) {
  await pressControl(name);
  fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, date);
  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }
}

export async function waitForTextToDisappear(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function submitSignIn(email, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Signs out from a tab screen. */
export async function signOut() {
  await pressControl('Account menu');
  await pressControl('Sign out');
  await screen.findByText('Sign out of Crewlane?');
  await pressControl('Sign out');
}
