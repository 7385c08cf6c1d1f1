import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';

import type {
  CycleResponse,
  ModuleResponse,
  ProjectResponse,
  TicketResponse,
} from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

const LONG_NAME =
  'Replace the firmware update mechanism of every first-generation ceiling controller';

async function openBoard(phone: Phone, login = 'maya'): Promise<void> {
  await phone.signIn(login);
  await phone.openTab('Board');
  await phone.pressControl('All cycles');
  await phone.pressControl('Cycle 14', 'radio');
  await phone.waitForText('4 days left');
}

function openFeaturedTicket(phone: Phone): Promise<void> {
  return phone.page.getByRole('button', { name: /^CTL.*Retry pairing/ }).click();
}

export const scenarios: Scenarios = {
  async drag(phone) {
    const { mouse } = phone.page;
    await openBoard(phone);
    await phone.captureScreen('board');
    const card = await phone.page
      .getByRole('button', { name: /^CTL.*Retry pairing/ })
      .boundingBox();
    const { width = 0, height = 0 } = phone.page.viewportSize() ?? {};
    const top = card?.y ?? 0;
    await mouse.move(160, top + 50);
    await mouse.down();
    await phone.waitForText('Drop here');
    await mouse.move(width - 25, top + 150, { steps: 5 });
    await phone.page.waitForFunction(
      `document.querySelector('[data-testid=kanban-column-in_progress]').getBoundingClientRect().x < 120`,
    );
    await mouse.move(width / 2 + 20, top + 170);
    await phone.captureScreen('drag');
    await mouse.move(width * 0.9, height - 70, { steps: 10 });
    await phone.captureScreen('drag-bar');
    // Released on its own column, so that later scenarios find the board unchanged.
    await mouse.move(width * 0.3, height - 70, { steps: 5 });
    await mouse.up();
  },

  async ticket(phone) {
    await openBoard(phone);
    await openFeaturedTicket(phone);
    await phone.captureScreen('ticket');
    await phone.pressControl('Edit title');
    await phone.captureScreen('ticket-edit');
    await phone.pressControl('Cancel');
    await phone.pressControl('High');
    await phone.pressControl('Urgent', 'radio');
    await phone.pressControl('Urgent');
    await phone.pressControl('High', 'radio');
    await phone.pressControl('More actions');
    await phone.pressControl('Activity history');
    await phone.captureScreen('ticket-activity');
  },

  async planning(phone) {
    await openBoard(phone);
    await phone.pressControl('Progress');
    await phone.captureScreen('progress');
    await phone.page.getByLabel(/^Sam.*tickets?$/).scrollIntoViewIfNeeded();
    await phone.captureScreen('progress-assignees');
    await phone.pressControl('Previous cycle');
    await phone.captureScreen('progress-ended');
    await phone.pressControl('Back');
    await phone.pressControl('Controller app');
    await phone.captureScreen('projects');
    await phone.pressControl('Cycles and modules');
    await phone.captureScreen('cycles');
    await phone.pressControl('New cycle');
    await phone.captureScreen('cycle-form');
    await phone.pressControl('Close');
    await phone.openTab('Modules');
    await phone.captureScreen('modules');
    await phone.pressControl('New module');
    await phone.fillField('Name', 'Pairing');
    await phone.pressControl('Create module');
    await phone.waitForText('already has a module');
    await phone.captureScreen('module-form');
  },

  async withoutProductRole(phone) {
    await openBoard(phone, 'noor');
    await phone.pressControl('Controller app');
    await phone.pressControl('Cycles and modules');
    await phone.captureScreen('cycles-read-only');
  },

  async newWorkspace(phone) {
    await phone.signUp();
    await phone.openTab('Board');
    await phone.captureScreen('empty');
    await phone.pressControl('Create project');
    await phone.fillField('Name', LONG_NAME.slice(0, 80));
    await phone.captureScreen('project-form');
    await phone.pressControl('Create project');
    await phone.waitForText('Add the first ticket');
    await phone.captureScreen('empty-project');
    await phone.pressControl('Progress');
    await phone.captureScreen('empty-progress');
    await phone.pressControl('Back');
    await phone.pressControl('Replace the firmware');
    await phone.pressControl('Cycles and modules');
    await phone.captureScreen('empty-cycles');
    await phone.openTab('Modules');
    await phone.captureScreen('empty-modules');
  },

  async endedProject(phone) {
    await phone.signUp();
    const { id } = await phone.callApi<ProjectResponse>('POST', '/projects', {
      name: 'Firmware',
      key: 'FIRMW',
    });
    const cycle = await phone.callApi<CycleResponse>('POST', `/projects/${id}/cycles`, {
      name: LONG_NAME.slice(0, 80),
      startDate: addDays(new Date(), -30).toISOString().slice(0, 10),
      endDate: addDays(new Date(), 1).toISOString().slice(0, 10),
    });
    for (let index = 0; index < 50; index += 1) {
      await phone.callApi('POST', `/projects/${id}/tickets`, {
        clientId: randomUUID(),
        title: LONG_NAME,
        points: 21,
        cycleId: cycle.id,
      });
    }
    await phone.callApi('PATCH', `/cycles/${cycle.id}`, {
      endDate: addDays(new Date(), -2).toISOString().slice(0, 10),
    });
    await phone.openTab('Board');
    await phone.waitForText('50 unfinished tickets');
    await phone.captureScreen('carry-over');
    await phone.pressControl('Progress');
    await phone.page.getByText('Ideal pace').scrollIntoViewIfNeeded();
    await phone.captureScreen('progress-long');
    await phone.pressControl('Back');
    await phone.pressControl('Firmware');
    await phone.pressControl('Cycles and modules');
    await phone.pressControl('More actions');
    await phone.pressControl('Archive project');
    await phone.waitForText('Archive this project?');
    await phone.pressControl('Archive');
    await phone.waitForText('This project is archived');
    await phone.captureScreen('archived-cycles');
    await phone.pressControl('Back');
    await phone.pressControl('FIRMW-50');
    await phone.captureScreen('archived-ticket');
  },

  async refusedChange(phone) {
    await phone.signUp();
    const { id } = await phone.callApi<ProjectResponse>('POST', '/projects', {
      name: LONG_NAME.slice(0, 80),
      key: 'FIRMW',
    });
    const module = await phone.callApi<ModuleResponse>('POST', `/projects/${id}/modules`, {
      name: LONG_NAME.slice(0, 80),
    });
    const ticket = await phone.callApi<TicketResponse>('POST', `/projects/${id}/tickets`, {
      clientId: randomUUID(),
      title: LONG_NAME,
      status: 'todo',
      points: 21,
      moduleId: module.id,
      dueDate: '2025-12-24',
    });
    await phone.openTab('Board');
    await phone.pressControl('New ticket');
    await phone.fillField('Title', 'Order test lamps');
    await phone.captureScreen('ticket-form');
    await phone.setOffline(true);
    await phone.pressControl('Create ticket');
    await phone.captureScreen('pending');
    await phone.pressControl('FIRMW-1');
    await phone.fillField('Add a comment', 'The old bootloader can’t verify signatures.');
    await phone.pressControl('Send comment');
    await phone.captureScreen('pending-ticket');
    await phone.pressControl('Back');
    await phone.callApi('DELETE', `/tickets/${ticket.id}`);
    await phone.setOffline(false);
    await phone.pressControl('Review unsaved changes');
    await phone.captureScreen('refused');
  },

  async loadStates(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('board', /api\/projects\/.*\/board/, () =>
      phone.openTab('Board'),
    );
    await phone.captureLoadStates('progress', /api\/cycles/, async () => {
      await phone.openTab('Board');
      await phone.pressControl('Progress');
    });
    await phone.captureLoadStates('ticket', /api\/tickets/, async () => {
      await phone.openTab('Board');
      await openFeaturedTicket(phone);
    });
    await phone.captureLoadStates('ticket-activity', /\/edits/, async () => {
      await phone.openTab('Board');
      await openFeaturedTicket(phone);
      await phone.pressControl('More actions');
      await phone.pressControl('Activity history');
    });
    for (const [name, segment] of Object.entries({ cycles: 'Cycles', modules: 'Modules' })) {
      await phone.captureLoadStates(name, new RegExp(`/${name}`), async () => {
        await phone.openTab('Board');
        await phone.pressControl('Controller app');
        await phone.pressControl('Cycles and modules');
        await phone.openTab(segment);
      });
    }
  },
};
