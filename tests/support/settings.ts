import { randomUUID } from 'node:crypto';

import { openTab, pressControl } from './actions';

export async function openSetting(name) {
  await openTab('More');
  await pressControl(name);
}

export async function assignTicket(admin, assignee) {
  const project = await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  return admin.callApi('POST', `/projects/${project.id}/tickets`, {
    clientId: randomUUID(),
    title: 'Retry pairing',
    assigneeId: assignee.id,
  });
}
