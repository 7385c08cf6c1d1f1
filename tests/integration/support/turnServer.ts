import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** coturn, listening and relaying on loopback only. It keeps its port across a restart. */
export class TurnServer {
  readonly secret = randomUUID();
  port = 0;
  private process;
  private directory;

  async start() {
    this.port ||= await findFreePort();
    this.directory = mkdtempSync(path.join(tmpdir(), 'crewlane-turn-'));
    const options = {
      'listening-ip': LOOPBACK_ADDRESS,
      'listening-port': this.port,
      'relay-ip': LOOPBACK_ADDRESS,
      'allowed-peer-ip': LOOPBACK_ADDRESS,
      'denied-peer-ip': '0.0.0.0-255.255.255.255',
      'static-auth-secret': this.secret,
      realm: 'crewlane.example',
      'relay-threads': 1,
      'log-file': 'stdout',
      pidfile: path.join(this.directory, 'pid'),
      db: path.join(this.directory, 'db'),
    };
    const flags = [
      '-n',
      '--use-auth-secret',
      '--allow-loopback-peers',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
    ];
    this.process = spawn(
      'turnserver',
      [...flags, ...Object.entries(options).map(([name, value]) => `--${name}=${value}`)],
      { stdio: 'ignore' },
    );
    await once(this.process, 'spawn');
    await waitUntil(() => isPortOpen(this.port));
  }

  async stop() {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
    rmSync(this.directory, { recursive: true, force: true });
  }
}

async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isPortOpen(port) {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
