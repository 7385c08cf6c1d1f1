import type { Phone } from './Phone';

const LONG_PRESS_MS = 800;
const SCROLL_STEP_PIXELS = 300;
const MAX_SCROLL_STEP_COUNT = 10;

/** Scrolls up first if the message with `text` is not mounted. */
export async function longPressMessage(phone: Phone, text: string): Promise<void> {
  const list = phone.page.getByLabel('Messages', { exact: true }).filter({ visible: true });
  const message = list.getByText(text).last();
  await list.hover();
  for (let step = 0; step < MAX_SCROLL_STEP_COUNT && !(await message.isVisible()); step += 1) {
    await phone.page.mouse.wheel(0, -SCROLL_STEP_PIXELS);
    await list.hover();
  }
  await message.click({ delay: LONG_PRESS_MS });
}

export async function fillComposer(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: /^(Message|Reply)/ }).fill(text);
}

export async function sendText(phone: Phone, text: string): Promise<void> {
  await fillComposer(phone, text);
  await phone.pressControl('Send');
}

export async function dismissSheet(phone: Phone): Promise<void> {
  await phone.page.mouse.click(100, 10);
}
