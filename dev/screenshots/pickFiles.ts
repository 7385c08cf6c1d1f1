import type { Phone } from './Phone';

/** Presses `controlName`, and picks zero-filled files of the given sizes in bytes. */
export async function pickFiles(
  phone: Phone,
  controlName: string,
  sizesByName: Record<string, number>,
): Promise<void> {
  await phone.pressControl(controlName);
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressControl('Choose a file'),
  ]);
  await fileChooser.setFiles(
    Object.entries(sizesByName).map(([name, size]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.alloc(size),
    })),
  );
}
