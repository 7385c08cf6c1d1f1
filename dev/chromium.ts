import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Starts the installed Chromium, from `CHROMIUM_PATH` or `PATH`, with loopback access only. */
export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    String(process.env.PATH)
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...extraArguments,
    ],
  });
}
