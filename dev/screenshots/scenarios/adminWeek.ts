import { dismissSheet, fillComposer, longPressMessage, sendText } from '../chatActions';
import { DEMO_PASSWORD, type Phone, type Scenarios } from '../Phone';

const WORKSPACE_NAME = 'Birch Joinery';

function formatEmail(firstName: string): string {
  return `${firstName.toLowerCase()}@birch.example`;
}

/** Saves the latest mail to the person, and returns the code in it. */
async function readMailedCode(
  phone: Phone,
  screenName: string,
  firstName: string,
): Promise<string> {
  await phone.captureMail(screenName, formatEmail(firstName));
  return phone.page.getByText(/^[A-Z0-9]{8}$/).innerText();
}

async function createAccount(phone: Phone, firstName: string, lastName: string): Promise<void> {
  await phone.openApp();
  await phone.pressControl('Create account');
  await phone.fillField('Full name', `${firstName} ${lastName}`);
  await phone.fillField('Email', formatEmail(firstName));
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressControl('Create account');
  await phone.waitForText('Set up your team');
}

async function acceptInvite(phone: Phone, firstName: string, lastName: string): Promise<void> {
  const code = await readMailedCode(phone, '07-invite-mail', firstName);
  await createAccount(phone, firstName, lastName);
  await phone.fillField('Invite code', code);
  await phone.pressControl('Accept invite');
}

async function signIn(phone: Phone, firstName: string): Promise<void> {
  await phone.openApp();
  await phone.fillField('Email', formatEmail(firstName));
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressControl('Sign in');
  await phone.pressControl(WORKSPACE_NAME);
}

async function openMembers(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Members and roles');
}

/** An admin's first week. Each scenario continues from the one before it. */
export const scenarios: Scenarios = {
  async createWorkspace(phone) {
    await createAccount(phone, 'Greta', 'Lindqvist');
    await phone.captureScreen('01-new-account');
    await phone.pressControl('Create workspace');
    await phone.fillField('Workspace name', WORKSPACE_NAME);
    await phone.pressControl('Currency');
    await phone.captureScreen('02-currency');
    await phone.fillField('Search', 'Euro');
    await phone.pressControl('EUR', 'radio');
    await phone.pressControl('Create workspace');
    await phone.pressControl('Invite teammates');
    await phone.fillField('Email addresses', ['Ravi', 'Mina'].map(formatEmail).join(', '));
    await phone.pressControl('Send invites');
    await phone.pressControl('Done');
    await phone.pressControl('Create channel');
    await phone.fillField('Name', 'workshop');
    await phone.fillField('Topic', 'Orders, machines and deliveries');
    await phone.pressControl('Create channel');
    await sendText(phone, 'Welcome! The oak arrives on *Wednesday*.');
    await phone.captureScreen('03-first-message');
    await phone.pressControl('Back');
    await openMembers(phone);
    await phone.pressControl('ravi@');
    await phone.pressControl('Change roles');
    await phone.pressControl('Sales', 'checkbox');
    await phone.pressControl('Send invites');
    await phone.pressControl('Done');
    await phone.waitForText(/Expires .* Sales/);
    await phone.captureScreen('04-pending-invites');
    await phone.pressControl('Back');
    await phone.pressControl('Verify');
    await phone.waitForText('Enter the code');
    const code = await readMailedCode(phone, '05-verification-mail', 'Greta');
    // Reading the mail closed the app, and a second request would replace the code.
    await phone.page.route(/verification-codes/, (route) =>
      route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await phone.openApp();
    await phone.openTab('More');
    await phone.pressControl('Verify');
    await phone.fillField('Code', code);
    await phone.pressControl('Verify email');
    await phone.waitForText('Email verified');
    await phone.captureScreen('06-verified');
  },

  async joinAsFirstMember(phone) {
    await acceptInvite(phone, 'Ravi', 'Menon');
    await phone.pressControl('workshop');
    await longPressMessage(phone, 'The oak arrives');
    await phone.pressControl('React with 🎉');
    await fillComposer(phone, 'Thanks @Gr');
    await phone.pressControl('Greta Lindqvist, mention');
    await phone.pressControl('Send');
    await phone.captureScreen('08-member-replies');
  },

  async joinAsSecondMember(phone) {
    await acceptInvite(phone, 'Mina', 'Park');
    await openMembers(phone);
    await phone.pressControl('Message Greta Lindqvist');
    await sendText(phone, 'Could I get access to the stock list?');
    await phone.captureScreen('09-direct-message');
  },

  async holdHuddle(phone) {
    await signIn(phone, 'Greta');
    await phone.pressControl('Inbox');
    await phone.captureScreen('10-inbox');
    await phone.pressControl('Ravi Menon mentioned you');
    await longPressMessage(phone, 'The oak arrives');
    await phone.pressControl('See who reacted');
    await phone.captureScreen('11-reactions');
    await dismissSheet(phone);
    await phone.pressControl('Start huddle');
    await phone.waitForText(/^Live/);
    await phone.captureScreen('12-huddle');
    await phone.pressControl('Leave');
    await phone.waitForText('Huddle ended');
    await phone.captureScreen('13-huddle-ended');
  },

  async assignRoles(phone) {
    await signIn(phone, 'Greta');
    await openMembers(phone);
    await phone.pressControl('Mina Park');
    await phone.pressControl('Operations', 'checkbox');
    await phone.pressControl('Save roles');
    await phone.pressControl('Ravi Menon');
    await phone.pressControl('Admin', 'switch');
    await phone.pressControl('Save roles');
    await phone.waitForText('Members and roles');
    await phone.captureScreen('14-roles');
  },

  async createPrivateChannel(phone) {
    await signIn(phone, 'Ravi');
    await phone.pressControl('New conversation');
    await phone.captureScreen('15-new-conversation');
    await phone.pressControl('New channel');
    await phone.fillField('Name', 'suppliers');
    await phone.pressControl('Private channel', 'switch');
    await phone.pressControl('Add members');
    await phone.pressControl('Mina Park', 'checkbox');
    await phone.pressControl('Done');
    await phone.pressControl('Create channel');
    await phone.pressControl('Conversation details');
    await phone.pressControl('Members');
    await phone.pressControl('Actions for Mina Park');
    await phone.captureScreen('16-channel-member-actions');
    await phone.pressControl('Send a direct message');
    await sendText(phone, 'Friday is my last day.');
    await phone.waitForText('Your conversation with');
  },

  async removeMember(phone) {
    await signIn(phone, 'Greta');
    await openMembers(phone);
    await phone.pressControl('Ravi Menon');
    await phone.pressControl('Remove from workspace');
    await phone.captureScreen('17-removal');
    await phone.pressControl('Remove Ravi');
    await phone.waitForText('was removed');
    await phone.captureScreen('18-removed');
  },

  async recoverPrivateChannel(phone) {
    await signIn(phone, 'Mina');
    await phone.pressControl('Ravi Menon');
    await phone.captureScreen('19-person-has-left');
    await phone.pressControl('Back');
    await phone.pressControl('suppliers');
    await phone.pressControl('Conversation details');
    await phone.captureScreen('20-channel-without-admin');
    await phone.pressControl('Add an admin');
    await phone.pressControl('Greta Lindqvist', 'radio');
    await phone.pressControl('Members, 2');
    await phone.captureScreen('21-admin-added');
  },
};
