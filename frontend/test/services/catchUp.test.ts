import { LIMITS } from '@campus/domain/rules/limits';
import { HOUR, MINUTE, SECOND } from '@campus/domain/rules/time';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { createCampus } from '../../../backend/test/support/campus';
import { serverForFile } from '../../../backend/test/support/serverForFile';
import { WALK } from '../../../backend/test/support/walks';
import { createLiveDevice } from './support/liveDevice';

const server = await serverForFile({ liftRateLimits: true });
/** The longest wait between two polls. */
const ONE_POLL_MS = 25 * SECOND;
const DESKS = { reporter: [], dispatcher: ['security'], facilities: ['facilities'], admin: ['security', 'facilities'] };
const PEOPLE = Object.keys(DESKS);
const soon = (check) => vi.waitFor(check, { timeout: 10_000, interval: 10 });

const open = [];
const closeDevices = () => open.splice(0).forEach(({ live }) => live.stop());
afterEach(closeDevices);

async function deviceOf(person, options?) {
  const device = await createLiveDevice(server, person, options);
  open.push(device);
  return device;
}

async function pass(ms) {
  await server.advance(ms);
  await Promise.all(open.map((device) => device.runTimers()));
}

function broadcast(campus, lifeMs) {
  const expiresAt = new Date(server.clock.now() + lifeMs).toISOString();
  const body = { title: 'Lockdown', body: 'Stay inside.', severity: 'emergency', expiresAt };
  return campus.admin.call('sendAlert', { params: campus.params, body });
}

/** A campus on which things happen, and what each person's device should be showing, worked out without the news route. */
async function createWorld() {
  const campus = await createCampus(server);
  const reports = [];
  const alerts = [];
  let escort, alarm;
  let happenings = 0;

  const addNews = (report, side, kind) => {
    happenings++;
    for (const who of side === 'report' ? ['reporter'] : PEOPLE)
      report.unread[who].set(`${side}/${report.id}/${kind}`, happenings);
  };
  const noLongerNew = (report) => PEOPLE.forEach((who) => report.unread[who].delete(`desk/${report.id}/new`));
  const onReport = (act) => async (index, who) => {
    const report = reports[index];
    if (report && !report.gone) await act(report, { id: report.id }, who);
  };

  const deeds = {
    async report(index) {
      if (reports[index]) return;
      const { id } = await campus.sendReport();
      const unread = Object.fromEntries(PEOPLE.map((who) => [who, new Map()]));
      addNews((reports[index] = { id, desk: 'security', waiting: true, unread }), 'desk', 'new');
    },
    write: onReport(async (report, params) => {
      await campus.reporter.call('postMessage', { params, body: { text: 'He has a knife' } });
      addNews(report, 'desk', 'reply');
    }),
    answer: onReport(async (report, params) => {
      await campus.admin.call('postMessage', { params, body: { text: 'Officer en route' } });
      addNews(report, 'report', 'reply');
    }),
    acknowledge: onReport(async (report, params) => {
      if (!report.waiting) return;
      await campus.admin.call('changeStatus', { params, body: { status: 'acknowledged' } });
      report.waiting = false;
      noLongerNew(report);
      addNews(report, 'report', 'status');
    }),
    handOver: onReport(async (report, params) => {
      report.desk = report.desk === 'security' ? 'facilities' : 'security';
      await campus.admin.call('handOverReport', { params, body: { destination: report.desk } });
      noLongerNew(report);
      addNews(report, 'desk', 'handover');
    }),
    read: onReport(async (report, params, who) => {
      if ((await campus[who].request('markReportSeen', { params })).status === 204) report.unread[who].clear();
    }),
    withdraw: onReport(async (report, params) => {
      report.gone = (await campus.reporter.request('deleteReport', { params })).status === 204;
    }),
    alert: async (index) => alerts.push(await broadcast(campus, index ? 60 * SECOND : HOUR)),
    async endAlert(index) {
      if (alerts[index]) alerts[index] = await campus.admin.call('endAlert', { params: { id: alerts[index].id } });
    },
    async help() {
      escort ??= await campus.reporter.call('startEscort', {
        params: campus.params,
        body: { ...WALK, expectedMinutes: 120 },
      });
      await campus.reporter.call('callForHelp', { params: { id: escort.id } });
      alarm ??= ++happenings;
    },
    async takeAlarm() {
      if (alarm) await campus.admin.call('acknowledgeAlarm', { params: { id: escort.id } });
      alarm = undefined;
    },
  };

  /** Each notice's id, with a number that changes when it has something new to say. */
  const standing = (who) =>
    new Map([
      ...alerts
        .filter(({ expiresAt }) => Date.parse(expiresAt) > server.clock.now())
        .map(({ id }) => [`alert/${id}`, 0]),
      ...(alarm && DESKS[who].includes('security') ? [[`alarm-${escort.id}`, alarm]] : []),
      ...reports
        .filter((report) => !report.gone)
        .flatMap((report) =>
          [...report.unread[who]].filter(([id]) => id.startsWith('report') || DESKS[who].includes(report.desk)),
        ),
    ]);
  return { campus, deeds, standing };
}

const FAULTS = {
  deafen: (device) => (device.deaf = true),
  cutSocket: (device) => device.cutSocket(),
  blockSocket: (device) => Object.assign(device, { socketBlocked: true }).cutSocket(),
  unblockSocket: (device) => Object.assign(device, { socketBlocked: false }).cutSocket(),
  loseReplies: (device) => (device.repliesToLose += 2),
  wake: (device) => device.live.wake(),
  relaunch: (device) => device.relaunch(),
  wait: () => pass(7 * SECOND),
};
const DEEDS = [
  'report',
  'write',
  'answer',
  'acknowledge',
  'handOver',
  'read',
  'withdraw',
  'alert',
  'endAlert',
  'help',
  'takeAlarm',
];

const step = fc.record({
  what: fc.constantFrom(...DEEDS, ...Object.keys(FAULTS)),
  index: fc.nat(1),
  who: fc.constantFrom(...PEOPLE),
});

test('whatever is dropped, within one poll each device has announced each thing once and shows nothing that has ended', async () => {
  const script = fc.array(step, { minLength: 30, maxLength: 50 });
  const check = async (steps) => {
    const { campus, deeds, standing } = await createWorld();
    const devices = {};
    /** For each person and notice: what it says, and how often it had something new to say. */
    const due = {};
    for (const [index, who] of PEOPLE.entries()) {
      devices[who] = await deviceOf(campus[who], { clockErrorMs: (index - 1.5) * HOUR });
      due[who] = new Map();
    }
    const timesTold = (who, id) => devices[who].delivered.filter((notice) => notice.id === id).length;

    for (const { what, index, who } of [{ what: 'report', index: 0 }, ...steps]) {
      await (FAULTS[what]?.(devices[who]) ?? deeds[what]?.(index, who));
      for (const person of PEOPLE) {
        const now = standing(person);
        for (const [id, entry] of due[person]) if (!now.has(id)) entry.says = undefined;
        for (const [id, says] of now) {
          const entry = due[person].get(id) ?? { times: 0 };
          if (entry.says !== says) due[person].set(id, { says, times: entry.times + 1 });
        }
      }
    }

    // Requests work again. A socket may stay blocked, and a desk's may stay deaf. A member's deaf one is found dead.
    for (const device of Object.values(devices)) device.repliesToLose = 0;
    if (devices.reporter.deaf) devices.reporter.cutSocket();
    await Promise.all(open.map((device) => device.idle()));
    await pass(ONE_POLL_MS);

    for (const who of PEOPLE) {
      const device = devices[who];
      await soon(() => expect([...device.tray].sort(), who).toEqual([...standing(who).keys()].sort()));
      expect(device.siren).toBe([...device.tray].some((id) => id.startsWith('alarm')));
      for (const { id } of device.delivered)
        expect(timesTold(who, id), `${who} ${id}`).toBeLessThanOrEqual(due[who].get(id)?.times ?? 0);
    }
    // And a further catch-up has nothing to add.
    const before = open.map(({ delivered }) => delivered.length);
    await Promise.all(open.map(({ live }) => live.catchUp()));
    expect(open.map(({ delivered }) => delivered.length)).toEqual(before);
  };
  await fc.assert(fc.asyncProperty(script, check).afterEach(closeDevices), {
    seed: 11,
    numRuns: 25,
    endOnFailure: true,
  });
}, 180_000);

test('a second reply is announced though the first is still unread', async () => {
  const campus = await createCampus(server);
  const params = { id: (await campus.sendReport()).id };
  const phone = await deviceOf(campus.reporter);
  for (const [index, text] of ['Officer en route', 'Stay where you are'].entries()) {
    await campus.dispatcher.call('postMessage', { params, body: { text } });
    await soon(() => expect(phone.delivered.map(({ preview }) => preview).slice(index)).toEqual([text]));
  }
});

test('an alert costs a connected member no request, and neither does time', async () => {
  const campus = await createCampus(server);
  const phone = await deviceOf(campus.reporter);
  const { requests } = phone;
  await broadcast(campus, MINUTE);
  await soon(() => expect(phone.tray.size).toBe(1));
  await pass(2 * MINUTE);
  expect([phone.tray.size, phone.requests]).toEqual([0, requests]);
});

test('a backlog gets one notice and one chime, and what its list left out is not announced later', async () => {
  const campus = await createCampus(server);
  for (let count = 0; count < 2; count++) await campus.sendReport();
  await server.advance(SECOND);
  let newest;
  for (let count = 0; count < LIMITS.newsItems; count++) newest = await campus.sendReport();
  const desk = await deviceOf(campus.dispatcher);
  await campus.dispatcher.call('changeStatus', { params: { id: newest.id }, body: { status: 'acknowledged' } });
  await desk.live.catchUp();
  expect([desk.delivered.map(({ title }) => title), desk.chimes]).toEqual([['100 new reports and replies'], 1]);
});

test('a blocked socket is no lost connection while requests work', async () => {
  const campus = await createCampus(server);
  const phone = await deviceOf(campus.reporter);
  FAULTS.blockSocket(phone);
  expect(phone.connection).toBe('offline');
  await pass(4 * SECOND);
  expect(phone.connection).toBe('polling');
});

test('urgent reports ring until the last is acknowledged, read or not, but not in their writer’s hand', async () => {
  const campus = await createCampus(server);
  const [desk, writer] = [await deviceOf(campus.dispatcher), await deviceOf(campus.admin)];
  const acknowledge = async ({ id }) => {
    await campus.dispatcher.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
    await desk.live.catchUp();
  };
  const ringsOn = async (device) => {
    const before = device.chimes;
    await pass(10 * SECOND);
    return device.chimes > before;
  };
  const reports = [];
  for (const count of [1, 2]) {
    reports.push(await campus.sendReport({ text: 'Knife', urgent: true }, campus.admin));
    await soon(() => expect(desk.delivered).toHaveLength(count));
  }
  expect([...desk.tray]).toEqual(['desk/urgent']);
  expect(JSON.stringify(desk.delivered)).not.toContain('Knife');

  await campus.dispatcher.call('markReportSeen', { params: { id: reports[1].id } });
  await acknowledge(reports[0]);
  expect(await ringsOn(desk)).toBe(true);
  await acknowledge(reports[1]);
  expect([await ringsOn(desk), desk.tray.size]).toEqual([false, 0]);
  expect([writer.chimes, writer.delivered.filter(({ id }) => id.startsWith('desk/'))]).toEqual([0, []]);
});
