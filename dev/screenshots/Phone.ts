import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Locator, Page, Route } from 'playwright-core';

import type { SessionResponse, WorkspacePage } from '../../src/api/generated';

export const DEMO_PASSWORD = 'halden-demo';
const ANIMATION_SETTLE_MS = 500;
const MAX_MAILBOX_ATTEMPTS = 40;

type Role = Parameters<Page['getByRole']>[0];

/** Each scenario starts signed out on a new phone. All scenarios share one demo company. */
export type Scenarios = Record<string, (phone: Phone) => Promise<void>>;

/** Drives the browser preview as a user would. */
export class Phone {
  /** The accessibility violations on the saved screens, each with the first screen that had it. */
  readonly violations = new Map<string, string>();
  private headers: Record<string, string> = {};

  constructor(
    readonly page: Page,
    readonly serverUrl: string,
    private readonly previewUrl: string,
    private readonly outputDirectory: string,
    private readonly fontScale: number,
  ) {}

  async openApp(): Promise<void> {
    await this.page.goto(
      `${this.previewUrl}/?server=${this.serverUrl}&fontScale=${this.fontScale}`,
    );
  }

  /** Opens the demo company as `login`, such as "maya". */
  async signIn(login: string): Promise<void> {
    const body = { email: `${login}@halden.example`, password: DEMO_PASSWORD };
    await this.openFirstWorkspace(await this.callApi('POST', '/auth/sign-in', body));
  }

  /** Opens a new, empty workspace as its admin. */
  async signUp(workspaceName = 'Ops', displayName = 'Maya Okafor'): Promise<void> {
    const email = `${randomUUID().slice(0, 8)}@halden.example`;
    const session = await this.callApi<SessionResponse>('POST', '/auth/sign-up', {
      email,
      displayName,
      password: DEMO_PASSWORD,
    });
    this.headers = { Authorization: `Bearer ${session.token}` };
    await this.callApi('POST', '/workspaces', {
      name: workspaceName,
      currency: 'USD',
      timeZone: 'UTC',
    });
    await this.openFirstWorkspace(session);
  }

  /** Calls the API as the signed-in user, to set a scenario up. */
  async callApi<Result>(method: string, apiPath: string, data?: object): Promise<Result> {
    const response = await this.page.request.fetch(`${this.serverUrl}/api${apiPath}`, {
      method,
      data,
      headers: this.headers,
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }

  /** Presses the control whose accessible name is `name`, or starts with it. */
  async pressControl(name: string, role: Role = 'button'): Promise<void> {
    const prefix = `^${name.replace(/[^\w\s]/g, '\\$&')}`;
    const findControl = (pattern: string): Locator =>
      this.page.getByRole(role, { name: new RegExp(pattern) }).first();
    await findControl(prefix).waitFor();
    const hasExactMatch = (await findControl(`${prefix}$`).count()) > 0;
    // A count can load before the click, and turn "Inbox" into "Inbox, 1 unread".
    await findControl(hasExactMatch ? `${prefix}($|,? ?\\d)` : prefix).click();
  }

  async openTab(name: string): Promise<void> {
    await this.pressControl(name, 'tab');
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Saves `<name>.png` once nothing on the screen is loading. */
  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS / 2);
    await this.page
      .getByRole('progressbar', { name: 'Loading' })
      .first()
      .waitFor({ state: 'hidden' });
    await this.saveScreenshot(name);
  }

  /**
   * Saves the loading, error and offline states of the screen that `openScreen` reaches from a
   * cold start, and whose data comes from the routes that match `routePattern`.
   */
  async captureLoadStates(
    name: string,
    routePattern: RegExp,
    openScreen: () => Promise<void>,
  ): Promise<void> {
    const heldRoutes: Route[] = [];
    let shouldFail = false;
    const failRoute = (route: Route): Promise<void> =>
      route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' } });
    await this.page.route(routePattern, (route) =>
      shouldFail ? failRoute(route) : heldRoutes.push(route),
    );
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate(
      `Object.keys(localStorage).filter((key) => key.startsWith('cache:')).forEach((key) => localStorage.removeItem(key))`,
    );
    await this.openApp();
    await openScreen();
    await this.page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await this.saveScreenshot(`${name}-loading`);
    shouldFail = true;
    await Promise.all(heldRoutes.map(failRoute));
    await this.page.getByRole('button', { name: 'Try again' }).first().waitFor();
    await this.saveScreenshot(`${name}-error`);
    await this.setOffline(true);
    await this.pressControl('Try again');
    await this.saveScreenshot(`${name}-offline`);
    await this.page.unroute(routePattern);
    await this.setOffline(false);
  }

  /** Saves the latest mail to `recipient`, once the worker has sent one. */
  async captureMail(name: string, recipient: string): Promise<void> {
    for (let attempt = 0; attempt < MAX_MAILBOX_ATTEMPTS; attempt += 1) {
      if ((await this.page.goto(`${this.serverUrl}/dev/mailbox/${recipient}.html`))?.ok()) {
        return this.saveScreenshot(name);
      }
      await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    }
    throw new Error(`recipient=${recipient} has no mail`);
  }

  async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    if (this.page.url().startsWith(this.previewUrl)) {
      // Focusing a field in a sheet that is still sliding in scrolls the browser's page.
      await this.page.evaluate('scrollTo(0, 0)');
      for (const violation of await this.page.evaluate<string[]>('auditControls()')) {
        this.violations.set(violation, this.violations.get(violation) ?? name);
      }
    } else {
      await this.page.evaluate(`document.body.style.textSizeAdjust = '${this.fontScale * 100}%'`);
    }
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }

  private async openFirstWorkspace({ token, user }: SessionResponse): Promise<void> {
    this.headers = { Authorization: `Bearer ${token}` };
    const { items: workspaces } = await this.callApi<WorkspacePage>('GET', '/workspaces');
    const workspaceId = workspaces[0]?.id ?? '';
    this.headers['X-Workspace-Id'] = workspaceId;
    const storedItems = { token, session: JSON.stringify({ user, workspaces, workspaceId }) };
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate((items) => void Object.assign(localStorage, items), storedItems);
    await this.openApp();
    await this.page.getByRole('tab', { name: 'More' }).waitFor();
  }
}
