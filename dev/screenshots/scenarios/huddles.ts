import type { ChannelPage } from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

/** Joins as another device would. That participant stays until it times out. */
async function joinProductHuddle(phone: Phone): Promise<void> {
  const { items } = await phone.callApi<ChannelPage>('GET', '/channels');
  const channelId = items.find(({ name }) => name === 'product')?.id;
  await phone.callApi('POST', `/channels/${channelId}/huddle/participants`, {});
}

async function joinAs(phone: Phone, login: string): Promise<void> {
  await phone.signIn(login);
  await joinProductHuddle(phone);
}

async function signInWithout(phone: Phone, permission: 'camera' | 'microphone'): Promise<void> {
  await phone.signIn('maya');
  await phone.page.goto(`${phone.page.url()}&deny=${permission}`);
}

export const scenarios: Scenarios = {
  async audioOnly(phone) {
    await joinAs(phone, 'priya');
    await signInWithout(phone, 'camera');
    await phone.waitForText('Live huddle');
    await phone.captureScreen('list');
    await phone.pressControl('product');
    await phone.captureScreen('banner');
    await phone.pressControl('Join huddle');
    await phone.waitForText('You joined with audio only');
    await phone.captureScreen('audio-only');
    await phone.pressControl('Minimise');
    await phone.pressControl('Back');
    await phone.captureScreen('minimised');
    await phone.pressControl('Leave huddle');
  },

  async states(phone) {
    await signInWithout(phone, 'microphone');
    await phone.pressControl('Priya Nair');
    await phone.setOffline(true);
    await phone.pressControl('Start huddle');
    await phone.captureScreen('failed');
    await phone.setOffline(false);

    const refusal = {
      code: 'huddle_full',
      message: 'This huddle is full. Up to 8 people can join.',
      fieldErrors: {},
    };
    await phone.page.route(
      /huddle\/participants/,
      async (route) => {
        await phone.captureScreen('connecting');
        await route.fulfill({
          status: 409,
          json: refusal,
          headers: { 'Access-Control-Allow-Origin': '*' },
        });
      },
      { times: 1 },
    );
    await phone.pressControl('Try again');
    await phone.waitForText('No room right now');
    await phone.captureScreen('full');

    await phone.pressControl('Try again');
    await phone.pressControl('Camera off');
    await phone.captureScreen('listen-only-with-video');
    await phone.pressControl('Leave');
  },

  async eightPeople(phone) {
    for (const login of ['jonas', 'sam', 'elena', 'tomas', 'priya']) {
      await joinAs(phone, login);
    }
    await phone.signIn('maya');
    await phone.pressControl('Join huddle');
    await phone.waitForText('8 people');
    await phone.captureScreen('eight-people');
    await joinProductHuddle(phone);
    await phone.waitForText('no longer in the huddle');
    await phone.captureScreen('disconnected');
    await phone.pressControl('Rejoin');
    await phone.waitForText(/^Live/);
    await phone.setOffline(true);
    await phone.waitForText('Reconnecting');
    await phone.captureScreen('reconnecting');
  },
};
