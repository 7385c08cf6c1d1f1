import { randomUUID } from 'node:crypto';

import { DEMO_PASSWORD, type Phone } from './Phone';
import type { DashboardRole, InviteResponse } from '../../src/api/generated';

/** Creates an account that accepts the signed-in admin's invite. `callApi` stays the admin's. */
export async function joinWorkspace(
  phone: Phone,
  displayName: string,
  dashboardRoles: DashboardRole[],
): Promise<void> {
  const email = `${randomUUID().slice(0, 8)}@halden.example`;
  const invite = await phone.callApi<InviteResponse>('POST', '/invites', { email, dashboardRoles });
  await phone.page.goto(new URL('/metadata.json', phone.page.url()).href);
  await phone.page.evaluate('localStorage.clear()');
  await phone.openApp();
  await phone.pressControl('Create account');
  await phone.fillField('Full name', displayName);
  await phone.fillField('Email', email);
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressControl('Create account');
  await phone.fillField('Invite code', invite.code);
  await phone.pressControl('Accept invite');
}
