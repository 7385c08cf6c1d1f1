import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface TemporaryServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the dev API and worker on a database of their own, which is dropped when they stop. */
export async function startTemporaryServer(content: 'empty' | 'demo'): Promise<TemporaryServer> {
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', `serve-${content}`], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  for await (const line of createInterface(serverProcess.stdout)) {
    if (line.startsWith('http://')) {
      return {
        url: line,
        async stop() {
          serverProcess.stdin.end();
          await exit;
        },
      };
    }
  }
  throw new Error(`serve-${content} exited before it printed its address`);
}
