import axios from 'axios';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@crewlane.example`;
}

/** An account that a test drives through the API: to set data up, or as a second device. */
export class TestUser {
  workspace = null;

  constructor(readonly session) {}

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  get headers() {
    return { Authorization: `Bearer ${this.session.token}`, 'X-Workspace-Id': this.workspace?.id };
  }

  /** `path` is relative to /api. Resolves with the response body. */
  async callApi(method, path, data?) {
    const url = `${process.env.TEST_SERVER_URL}/api${path}`;
    const response = await axios.request({
      method,
      url,
      data,
      headers: this.headers,
      validateStatus: null,
    });
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path}: status=${response.status} body=${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  }

  /** Creates a workspace, which later calls then use. */
  async createWorkspace(name = 'Ops', overrides = {}) {
    this.workspace = await this.callApi('POST', '/workspaces', {
      name,
      currency: 'USD',
      timeZone: 'UTC',
      ...overrides,
    });
    return this.workspace;
  }

  async addMember(displayName = 'Ben Member', dashboardRoles = []) {
    const member = await createUser(displayName);
    const { code } = await this.callApi('POST', '/invites', {
      email: member.email,
      dashboardRoles,
    });
    member.workspace = await member.callApi('POST', '/invites/accept', { code });
    return member;
  }
}

export async function createUser(displayName = 'Ada Admin') {
  const body = { email: generateEmail(), password: PASSWORD, displayName };
  const response = await axios.post(`${process.env.TEST_SERVER_URL}/dev/accounts`, body);
  return new TestUser(response.data);
}

/** Returns the creator of a new workspace named Ops. */
export async function createAdmin(displayName?) {
  const admin = await createUser(displayName);
  await admin.createWorkspace();
  return admin;
}
