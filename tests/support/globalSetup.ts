import { startTemporaryServer } from '../../dev/temporaryServer';

export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer('empty');
  process.env.TEST_SERVER_URL = globalThis.temporaryServer.url;
}
