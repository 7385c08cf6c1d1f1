import { buildSync } from 'esbuild';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, test } from 'node:test';

import { TurnServer } from './support/turnServer';
import { waitUntil } from './support/waitUntil';
import { launchChromium } from '../../dev/chromium';
import { startTemporaryServer } from '../../dev/temporaryServer';
import { createAdmin } from '../support/api';

declare const participant;

const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream=fps=5',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
];

const turnServer = new TurnServer();
const pages = [];
let server, browser, users, participantScript;

before(async () => {
  await turnServer.start();
  Object.assign(process.env, {
    STUN_URLS: `stun:127.0.0.1:${turnServer.port}`,
    TURN_URLS: `turn:127.0.0.1:${turnServer.port}`,
    TURN_SECRET: turnServer.secret,
  });
  server = await startTemporaryServer('empty');
  process.env.TEST_SERVER_URL = server.url;
  browser = await launchChromium(CHROMIUM_ARGUMENTS);
  const admin = await createAdmin();
  users = [admin, await admin.addMember(), await admin.addMember()];
  participantScript = buildSync({
    entryPoints: ['tests/integration/support/browserParticipant.ts'],
    bundle: true,
    write: false,
  }).outputFiles[0].text;
});

afterEach(async () => {
  const errors = (await evaluateOnAll(() => participant.errors)).flat();
  await Promise.all(pages.splice(0).map((page) => page.close()));
  assert.deepEqual(errors, []);
});

after(async () => {
  await browser?.close();
  await server?.stop();
  await turnServer.stop();
});

/** Joins a new huddle at the same time, with one browser page for each set of options. */
async function startCall(...optionSets) {
  const channel = await users[0].callApi('POST', '/channels', { name: randomUUID() });
  pages.push(...(await Promise.all(optionSets.map(() => browser.newPage({ bypassCSP: true })))));
  await Promise.all(
    pages.map(async (page, index) => {
      const account = { token: users[index].session.token, workspaceId: users[index].workspace.id };
      await page.goto(`${server.url}/api/health`);
      await page.evaluate(participantScript);
      await page.evaluate((options) => participant.join(options), {
        account,
        channelId: channel.id,
        ...optionSets[index],
      });
    }),
  );
}

function evaluateOnAll(pageFunction) {
  return Promise.all(pages.map((page) => page.evaluate(pageFunction)));
}

function readStatistics() {
  return evaluateOnAll(() => participant.readStatistics());
}

/** Fails unless each participant goes on to receive each of `kinds` from every other one. */
async function assertMediaFlows(kinds = ['audio', 'video']) {
  const readConnections = async () => (await readStatistics()).flat();
  const earlierConnections = await waitUntil(
    readConnections,
    ({ length }) => length === pages.length * (pages.length - 1),
  );
  await waitUntil(readConnections, (connections) =>
    connections.every((connection, index) =>
      kinds.every((kind) => connection[kind] > earlierConnections[index][kind]),
    ),
  );
}

function waitForHeldSignals(predicate) {
  return waitUntil(
    async () => (await evaluateOnAll(() => participant.heldSignals)).flat(),
    predicate,
  );
}

test('three participants each receive audio and video from both others', async () => {
  await startCall({}, {}, {});

  await assertMediaFlows();
});

test('three participants connect through the TURN server alone', async () => {
  const options = { iceTransportPolicy: 'relay' };
  await startCall(options, options, options);

  await assertMediaFlows();

  assert.deepEqual(
    (await readStatistics()).flat().map(({ candidateType }) => candidateType),
    Array(6).fill('relay'),
  );
});

test('a call connects when a candidate arrives before the offer', async () => {
  await startCall({ holdsSignals: true }, { holdsSignals: true });
  await waitForHeldSignals((signals) => signals.some(({ candidate }) => candidate));

  await evaluateOnAll(() => participant.releaseSignals(participant.heldSignals.reverse()));

  await assertMediaFlows();
});

test('a call connects when the first offer is lost', async () => {
  await startCall({ holdsSignals: true }, { holdsSignals: true });
  await waitForHeldSignals((signals) => signals.some(({ candidate }) => candidate));

  await evaluateOnAll(() => participant.releaseSignals([]));

  await assertMediaFlows();
});

test('both cameras get through when their offers cross', async () => {
  await startCall({ hasCamera: false }, { hasCamera: false });
  await assertMediaFlows(['audio']);
  await evaluateOnAll(() => (participant.heldSignals = []));
  await evaluateOnAll(() => participant.session.setCamera('user'));
  await waitForHeldSignals(
    (signals) => signals.filter(({ description }) => description?.type === 'offer').length >= 2,
  );

  await evaluateOnAll(() => participant.releaseSignals());

  await assertMediaFlows();
});

test('a listen-only participant hears and sees the other', async () => {
  await startCall({ hasMicrophone: false, hasCamera: false }, {});

  const [, [speakerStatistics]] = await waitUntil(
    readStatistics,
    ([[listenerStatistics]]) => listenerStatistics?.audio > 0 && listenerStatistics.video > 0,
  );

  assert.equal(speakerStatistics.audio, 0);
});

test('an ICE restart restores the call after the relay restarts', async () => {
  await startCall({ iceTransportPolicy: 'relay' }, { iceTransportPolicy: 'relay' });
  await assertMediaFlows();
  await turnServer.stop();
  await waitUntil(
    () => evaluateOnAll(() => participant.mediaState.otherParticipants[0].status),
    (statuses) => !statuses.includes('connected'),
  );

  await turnServer.start();

  await assertMediaFlows();
});

test('closing the session ends every local track, also after a camera switch', async () => {
  await startCall({}, {});
  await assertMediaFlows();
  await pages[0].evaluate(() => participant.session.setCamera('environment'));

  await pages[0].evaluate(() => participant.session.close());

  assert.deepEqual(
    await pages[0].evaluate(() => participant.localTracks.map(({ readyState }) => readyState)),
    ['ended', 'ended', 'ended'],
  );
});
