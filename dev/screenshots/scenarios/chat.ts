import { randomUUID } from 'node:crypto';

import type { ChannelResponse, MessageResponse } from '../../../src/api/generated';
import { fillComposer, longPressMessage } from '../chatActions';
import type { Phone, Scenarios } from '../Phone';

const LONG_NAME = 'north-wall-lobby-installation-phase-two';
const LONG_HISTORY_COUNT = 70;

function postMessage(phone: Phone, channelId: string, body: string): Promise<MessageResponse> {
  return phone.callApi('POST', `/channels/${channelId}/messages`, { clientId: randomUUID(), body });
}

export const scenarios: Scenarios = {
  async channel(phone) {
    await phone.signIn('maya');
    await phone.captureScreen('list');
    await phone.pressControl('product');
    await phone.waitForText('Retry pairing when Wi-Fi drops');
    await phone.captureScreen('channel');
    await phone.pressControl('3 replies');
    await fillComposer(phone, 'Thanks @');
    await phone.captureScreen('thread');
    await phone.pressControl('Back');
    await longPressMessage(phone, 'Firmware 2.4');
    await phone.captureScreen('actions');
    await phone.pressControl('Edit message');
    await phone.captureScreen('editing');
    await phone.pressControl('Cancel');
    await longPressMessage(phone, 'Firmware 2.4');
    await phone.pressControl('Delete message');
    await phone.captureScreen('deleting');
    await phone.pressControl('Cancel');
    await phone.setOffline(true);
    await fillComposer(phone, 'Nice catch. Joining in a minute.');
    await phone.pressControl('Attach a file');
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.pressControl('Choose a file');
    await (
      await fileChooser
    ).setFiles({ name: 'Handshake log.txt', mimeType: 'text/plain', buffer: Buffer.alloc(48_000) });
    await phone.captureScreen('attaching');
    await phone.pressControl('Send');
    await phone.saveScreenshot('pending');
  },

  async content(phone) {
    await phone.signIn('maya');
    await phone.pressControl('sales');
    await phone.waitForText('Q-0042');
    await phone.captureScreen('cards');
    await phone.pressControl('Back');
    await phone.pressControl('design');
    await phone.captureScreen('image');
    await phone.pressControl('Conversation details');
    await phone.pressControl('Files');
    await phone.captureScreen('files');
    await phone.pressControl('Alder lobby');
    await phone.captureScreen('image-viewer');
    await phone.openApp();
    await phone.pressControl('product');
    await phone.pressControl('Add a reaction');
    await phone.waitForText('😀');
    await phone.captureScreen('emoji-picker');
    await phone.fillField('Search emoji', 'hand');
    await phone.pressControl('Change skin tone');
    await phone.captureScreen('emoji-search');
  },

  async withoutRole(phone) {
    await phone.signIn('noor');
    await phone.pressControl('sales');
    await phone.captureScreen('cards-without-role');
    await longPressMessage(phone, 'want brass');
    await phone.pressControl('Report message');
    await phone.captureScreen('report');
  },

  async details(phone) {
    await phone.signIn('maya');
    await phone.pressControl('leadership');
    await phone.pressControl('Conversation details');
    await phone.captureScreen('details');
    await phone.pressControl('Edit name and topic');
    await phone.captureScreen('edit-channel');
    await phone.pressControl('Close');
    await phone.pressControl('Members');
    await phone.captureScreen('members');
    await phone.pressControl('Add a member');
    await phone.captureScreen('add-member');
    await phone.openApp();
    await phone.pressControl('New conversation');
    await phone.pressControl('New message');
    await phone.pressControl('Priya Nair', 'checkbox');
    await phone.captureScreen('new-message');
    await phone.pressControl('Start conversation');
    await phone.pressControl('Conversation details');
    await phone.captureScreen('direct-details');
  },

  async empty(phone) {
    await phone.signUp();
    await phone.captureScreen('list-empty');
    await phone.pressControl('Create channel');
    await phone.fillField('Name', LONG_NAME);
    await phone.pressControl('Private channel', 'switch');
    await phone.captureScreen('new-channel');
    await phone.pressControl('Create channel');
    await phone.waitForText('Write the first message');
    await phone.captureScreen('channel-empty');
    await phone.pressControl('Conversation details');
    await phone.pressControl('Files');
    await phone.captureScreen('files-empty');
    await phone.openApp();
    await phone.pressControl('New conversation');
    await phone.pressControl('New message');
    await phone.captureScreen('new-message-empty');
  },

  async longHistory(phone) {
    await phone.signUp('Ops', 'Maximiliane Featherstonehaugh-Okonkwo');
    const { id } = await phone.callApi<ChannelResponse>('POST', '/channels', { name: LONG_NAME });
    const messages = [];
    for (let index = 1; index <= LONG_HISTORY_COUNT; index += 1) {
      messages.push(await postMessage(phone, id, `Pendant ${index} is fitted and tested.`));
    }
    await phone.callApi('POST', `/messages/${messages[29]?.id}/reports`, {
      reason: 'This one failed its test.',
    });
    await phone.captureScreen('list-long-names');
    await phone.pressControl('Reported messages');
    await phone.captureScreen('reports');
    await phone.pressControl('Open');
    await phone.captureScreen('opened-at-message');
    await phone.pressControl('Jump to latest');
    await phone.waitForText(`Pendant ${LONG_HISTORY_COUNT}`);
    await phone.setOffline(true);
    await fillComposer(phone, 'That was the last one.');
    await phone.pressControl('Send');
    await phone.callApi('PATCH', `/channels/${id}`, { isArchived: true });
    await phone.setOffline(false);
    await phone.waitForText('Not sent');
    await phone.captureScreen('refused-in-archived-channel');
    await phone.pressControl('Back');
    await phone.pressControl('Dismiss');
    await phone.waitForText('Nothing to review');
    await phone.captureScreen('reports-empty');
  },

  async loadStates(phone) {
    await phone.signIn('noor');
    await phone.pressControl('sales');
    await longPressMessage(phone, 'want brass');
    await phone.pressControl('Report message');
    await phone.fillField('What’s wrong with it?', 'They asked for copper.');
    await phone.pressControl('Send report');
    await phone.waitForText('Reported to the admins');
    await phone.signIn('maya');
    await phone.captureLoadStates('list', /api\/channels\?/, () => phone.openTab('Chat'));
    await phone.captureLoadStates('channel', /\/messages/, () => phone.pressControl('general'));
    await phone.captureLoadStates('thread', /threadId=|\/replies/, async () => {
      await phone.pressControl('product');
      await phone.pressControl('3 replies');
    });
    await phone.captureLoadStates('reports', /api\/message-reports/, async () => {
      await phone.pressControl('Inbox');
      await phone.page.getByRole('button', { name: /reported a message/ }).click();
    });
    await phone.captureLoadStates('ticket-form', /api\/projects/, async () => {
      await phone.pressControl('sales');
      await longPressMessage(phone, 'want brass');
      await phone.pressControl('Create ticket from message');
    });
    await phone.captureLoadStates('new-message', /api\/members/, async () => {
      await phone.pressControl('New conversation');
      await phone.pressControl('New message');
    });
    await phone.captureLoadStates('members', /api\/members/, async () => {
      await phone.pressControl('general');
      await phone.pressControl('Conversation details');
      await phone.pressControl('Members');
    });
    await phone.captureLoadStates('files', /channels\/.*\/files/, async () => {
      await phone.pressControl('general');
      await phone.pressControl('Conversation details');
      await phone.pressControl('Files');
    });
  },
};
