import { screen } from '@testing-library/react-native';

import { waitForTextToDisappear } from '../support/actions';
import { createTeam, fetchBodies, openChannel, sendText } from '../support/chat';
import { launchApp } from '../support/phone';

test('a message sent in airplane mode is pending, then delivered exactly once', async () => {
  const { admin, member, channel } = await createTeam();
  const phone = await launchApp(admin);
  await openChannel();

  phone.setAirplaneMode(true);
  await sendText('On my way');
  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  phone.setAirplaneMode(false);
  await waitForTextToDisappear('Sending…');

  expect(await screen.findAllByText('On my way')).toHaveLength(1);
  expect(await fetchBodies(member, channel)).toEqual(['On my way']);
});
