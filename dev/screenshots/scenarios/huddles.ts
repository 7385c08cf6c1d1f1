import type { ChannelPage, SessionResponse, WorkspacePage } from '../../../src/api/generated';
import { DEMO_PASSWORD, type Phone, type Scenarios } from '../Phone';

/** Joins the huddle of #product as `login` on another device, until that participant times out. */
async function joinAs(phone: Phone, login: string): Promise<void> {
  const { items: workspaces } = await phone.callApi<WorkspacePage>('GET', '/workspaces');
  const { items: channels } = await phone.callApi<ChannelPage>('GET', '/channels');
  const { token } = await phone.callApi<SessionResponse>('POST', '/auth/sign-in', {
    email: `${login}@halden.example`,
    password: DEMO_PASSWORD,
  });
  const channelId = channels.find(({ name }) => name === 'product')?.id;
  await phone.page.request.post(
    `${phone.serverUrl}/api/channels/${channelId}/huddle/participants`,
    {
      data: {},
      headers: { Authorization: `Bearer ${token}`, 'X-Workspace-Id': workspaces[0]?.id ?? '' },
      failOnStatusCode: true,
    },
  );
}

async function signInWithout(phone: Phone, permission: 'camera' | 'microphone'): Promise<void> {
  await phone.signIn('maya');
  await phone.page.goto(`${phone.page.url()}&deny=${permission}`);
}

export const scenarios: Scenarios = {
  async audioOnly(phone) {
    await signInWithout(phone, 'camera');
    await joinAs(phone, 'priya');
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
    await phone.pressControl('design');
    await phone.pressControl('Start huddle');
    await phone.captureScreen('switch');
    await phone.pressControl('Stay');
    await phone.pressControl('Leave');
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
    await phone.signIn('maya');
    for (const login of ['jonas', 'sam', 'elena', 'tomas', 'priya']) {
      await joinAs(phone, login);
    }
    await phone.pressControl('Join huddle');
    await phone.waitForText('8 people');
    await phone.captureScreen('eight-people');
    await joinAs(phone, 'maya');
    await phone.waitForText('no longer in the huddle');
    await phone.captureScreen('disconnected');
    await phone.pressControl('Rejoin');
    await phone.waitForText(/^Live/);
    await phone.setOffline(true);
    await phone.waitForText('Reconnecting');
    await phone.captureScreen('reconnecting');
  },
};
