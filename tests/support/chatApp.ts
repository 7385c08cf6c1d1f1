import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { screen, waitFor, within } from '@testing-library/react-native';

import { createTeam, fetchBodies, openChannel } from './chat';
import { launchApp } from './phone';

export async function launchInChannel(user, channelName?) {
  const phone = await launchApp(user);
  await openChannel(channelName);
  return phone;
}

export async function launchInEmptyChannel() {
  const team = await createTeam();
  const phone = await launchInChannel(team.member);
  await screen.findByRole('heading', { name: 'No messages yet' });
  return { ...team, phone };
}

export async function waitForBodies(user, channel, expectedBodies) {
  await waitFor(async () => expect(await fetchBodies(user, channel)).toEqual(expectedBodies));
}

/** Reads the list's data, because recycled rows are not mounted in order. */
export function listLoadedBodies() {
  const { data } = within(screen.getByLabelText('Messages')).UNSAFE_getByType(FlashList).props;
  return data.flatMap(({ message }) => message?.body ?? []);
}

export async function waitUntilStored(text) {
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(text),
  );
}
