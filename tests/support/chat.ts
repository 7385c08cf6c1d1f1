import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { fillField, pressControl } from './actions';
import { createAdmin } from './api';
import { InMemoryFileSystem } from './InMemoryFileSystem';

export const COMPOSER_LABEL = /^(Message( .+)?|Reply in thread)$/;

export function createChannel(admin, name = 'general', fields = {}) {
  return admin.callApi('POST', '/channels', { name, ...fields });
}

/** Returns Ada Admin, Ben Member and their public channel #general. */
export async function createTeam() {
  const admin = await createAdmin();
  const member = await admin.addMember();
  return { admin, member, channel: await createChannel(admin) };
}

export function postMessage(user, channel, body, fields = {}) {
  return user.callApi('POST', `/channels/${channel.id}/messages`, {
    clientId: randomUUID(),
    body,
    ...fields,
  });
}

/** Posts "Note <first>" to "Note <last>", in order. */
export async function postNotes(user, channel, first, last) {
  const messages = [];
  for (let index = first; index <= last; index += 1) {
    messages.push(await postMessage(user, channel, `Note ${index}`));
  }
  return messages;
}

export async function postFile(user, channel, body, name, content) {
  const fileSystem = new InMemoryFileSystem();
  const response = await fileSystem.uploadFile(fileSystem.createFile(name, content), {
    url: `${process.env.TEST_SERVER_URL}/api/files`,
    headers: user.headers,
    fields: { name },
  });
  return postMessage(user, channel, body, { attachmentIds: [JSON.parse(response.body).id] });
}

/** Returns the newest page, oldest first. */
export async function fetchMessages(user, channel) {
  return (await user.callApi('GET', `/channels/${channel.id}/messages`)).items.reverse();
}

export async function fetchBodies(user, channel) {
  return (await fetchMessages(user, channel)).map(({ body }) => body);
}

export function joinHuddle(user, channel) {
  return user.callApi('POST', `/channels/${channel.id}/huddle/participants`, {});
}

export async function openChannel(name = 'general') {
  await pressControl(new RegExp(`^${name}(,|$)`));
  await screen.findByRole('button', { name: 'Conversation details' });
}

export async function sendText(text) {
  await fillField(COMPOSER_LABEL, text);
  await pressControl('Send');
  await screen.findByDisplayValue('');
}

export async function attachFile(phone, name, content) {
  phone.stagePickedFile(name, content);
  await pressControl('Attach a file');
  await pressControl('Choose a file');
}

export async function chooseMessageAction(text, action) {
  fireEvent(await screen.findByText(text), 'longPress');
  await pressControl(action);
}
