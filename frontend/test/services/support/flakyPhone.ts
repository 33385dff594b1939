import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { createApi } from '@/services/api/client';
import { UndecodedPhoto, UnusablePhoto } from '@/services/media/types';
import { createOutbox } from '@/services/outbox/outbox';
import { createTurns } from '@/services/storage/turns';
import { withMemory } from '@/services/storage/withMemory';

const json = (status, code) => [status, 'application/json', JSON.stringify({ error: { code, message: code } })];
const CANNED = {
  portal: [200, 'text/html', '<h1>Accept the Wi-Fi terms</h1>'],
  portalRefusal: [403, 'text/html', '<h1>Log in to the network</h1>'],
  portalJson: [200, 'application/json', '{"ok":true}'],
  signedOut: json(401, 'no_session'),
  tooOften: json(429, 'too_often'),
  serverError: json(500, 'internal'),
};
export const FAULTS = ['none', 'lostRequest', 'lostReply', 'killedInFlight', ...Object.keys(CANNED)];

/** The real queue and API client, on a disk that outlives kills, a clock that the test moves, and a link that fails on cue. */
export async function createFlakyPhone(serverUrl, session) {
  const disk = new Map();
  const files = new Map();
  const timers = new Set();
  let life;

  const link = createServer((incoming, outgoing) => {
    const fault = phone.faults.shift() ?? 'none';
    phone.requests.push({ path: incoming.url, at: phone.time, storedReports: disk.size });
    if (fault === 'lostRequest') return void outgoing.destroy();
    if (CANNED[fault]) {
      const [status, type, body] = CANNED[fault];
      return void incoming.resume().on('end', () => outgoing.writeHead(status, { 'content-type': type }).end(body));
    }
    const { method, headers } = incoming;
    const forwarded = request(serverUrl + incoming.url, { method, headers }, (reply) => {
      if (fault === 'none') return void reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      if (fault === 'killedInFlight') phone.relaunch();
      reply.resume();
      outgoing.destroy();
    });
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');

  function launch() {
    const self = { working: 0, turns: createTurns() };
    const frozen = new Promise(() => {});
    const whileAlive =
      (work) =>
      (...args) =>
        life === self ? Promise.resolve().then(() => work(...args)) : frozen;
    const writing = (work) =>
      whileAlive((...args) => {
        if (phone.writesUntilKill.length === 0 || phone.writesUntilKill[0]-- > 0) return void work(...args);
        phone.writesUntilKill.shift();
        phone.relaunch();
        return frozen;
      });
    const failing =
      (work) =>
      (...args) =>
        phone.diskFaults.shift() ? Promise.reject(new Error('The disk failed.')) : work(...args);
    const after = (ms, run) => {
      const timer = { at: phone.time + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    };
    self.outbox = createOutbox({
      userId: session.user.id,
      now: () => phone.time,
      api: whileAlive(
        createApi({
          serverUrl: `http://127.0.0.1:${link.address().port}`,
          session: () => phone.session,
          onSessionRefused: () => phone.relaunch(),
        }),
      ),
      store: withMemory(
        {
          get: failing(whileAlive((key) => disk.get(key) ?? null)),
          keys: failing(whileAlive(() => [...disk.keys()])),
          set: failing(writing((key, value) => disk.set(key, value))),
          remove: failing(writing((key) => disk.delete(key))),
        },
        { assumeMissing: 'ifLikely', after },
      ),
      photos: {
        remove: whileAlive((name) => files.delete(name)),
        prepare: whileAlive((name) => {
          if (!files.has(name)) throw new UnusablePhoto('Gone');
          if (phone.failedDecodes-- > 0) throw new UndecodedPhoto();
          return { uri: name, part: new Blob([files.get(name)]) };
        }),
      },
      exclusive: (name, work) => {
        self.working++;
        return self.turns(name, work).finally(() => self.working--);
      },
      after,
    });
    life = self;
    void self.outbox.sendNow();
  }

  const phone = {
    disk,
    files,
    session,
    time: Date.now(),
    requests: [],
    /** What befalls each coming request. */
    faults: [],
    writesUntilKill: [],
    /** Whether each coming read or write fails. */
    diskFaults: [],
    /** How many of the coming decodes fail. */
    failedDecodes: 0,
    get outbox() {
      return life.outbox;
    },
    relaunch() {
      timers.clear();
      launch();
    },
    async idle() {
      do await pause(1);
      while (life.working > 0);
    },
    /** Lets time pass until the queue has nothing scheduled. Nothing but its own timers wakes it. */
    async settle() {
      for (await phone.idle(); timers.size > 0; await phone.idle()) {
        const [next] = [...timers].sort((a, b) => a.at - b.at);
        timers.delete(next);
        phone.time = Math.max(phone.time, next.at);
        next.run();
      }
    },
    close: () => link.close().closeAllConnections(),
  };
  launch();
  return phone;
}
