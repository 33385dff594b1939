import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/config/rateLimits';
import { createCampus, uniqueEmail } from '../test/support/campus';
import { until } from '../test/support/client';
import { makePhoto } from '../test/support/photos';
import { inParallel } from './support/load';
import { startPostgresCluster } from './support/postgresCluster';
import { cleanUp, tempFolder } from './support/processes';
import { openDb, startProgram } from './support/program';
import { alertBody, emptyPostgres, openMailbox, startEscort } from './support/scenes';

afterEach(cleanUp);

/** Both start at once on an empty database. The campus's people call the first. */
async function twoServers(databaseUrl) {
  const env = { DATABASE_URL: databaseUrl ?? (await emptyPostgres()), DATA_DIR: tempFolder() };
  const mailbox = await openMailbox();
  const [first, second] = await Promise.all(
    ['first', 'second'].map((PGAPPNAME) => startProgram({ mailbox, env: { ...env, PGAPPNAME } })),
  );
  return { first, second, mailbox, db: await openDb(env), campus: await createCampus(first) };
}

/** Learns of alerts as the app does: from events, and by asking again whenever its socket comes back. */
async function phoneOf(user) {
  const connection = await user.connect();
  const fetched = [];
  connection.socket.on('connect', async () => {
    const { body } = await user.request('listMyAlerts');
    fetched.push(...(body.items ?? []));
  });
  const knows = ({ id }) => [...fetched, ...connection.received('alert:new')].some((alert) => alert.id === id);
  return { ...connection, learnsOf: (alert) => until(() => knows(alert), 'the alert') };
}

const sendAlert = ({ dispatcher, params }, severity) =>
  dispatcher.call('sendAlert', { params, body: alertBody(severity) });

async function cutListener(db, name) {
  const { rows } = await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = ${name} and query in ('select 1', 'LISTEN "socket.io#/"')`.execute(
    db,
  );
  return rows.length;
}

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  test('reports, photos, replies and alerts cross between them', async () => {
    const { second, campus } = await twoServers();
    const dispatcher = second.as(campus.dispatcher);
    const [desk, phone] = await Promise.all([dispatcher.connect(), campus.reporter.connect()]);

    const { fileRef } = await campus.reporter.call('uploadPhoto', { params: campus.params, file: await makePhoto() });
    const { id } = await campus.sendReport({ fileRefs: [fileRef] });
    expect((await desk.waitFor('report:new')).reportId).toBe(id);
    const photo = { params: { fileRef } };
    expect(await dispatcher.call('getPhoto', photo)).toEqual(await campus.reporter.call('getPhoto', photo));
    await dispatcher.call('postMessage', { params: { id }, body: { text: 'Officer en route' } });
    expect((await phone.waitFor('message:new')).reportId).toBe(id);
    const alert = await sendAlert(campus);
    for (const socket of [desk, phone]) expect((await socket.waitFor('alert:new')).id).toBe(alert.id);
  });

  test('a role change or sign-out at one takes effect on sockets at the other', async () => {
    const { second, campus } = await twoServers();
    const { admin, dispatcher, facilities, params } = campus;
    const [demoted, promoted] = await Promise.all([dispatcher, facilities].map((user) => second.as(user).connect()));
    await admin.call('changeRole', { params: { ...params, userId: dispatcher.user.id }, body: { role: 'reporter' } });
    await admin.call('changeRole', { params: { ...params, userId: facilities.user.id }, body: { role: 'dispatcher' } });
    await Promise.all([demoted, promoted].map((socket) => socket.waitFor('membership:changed')));

    await campus.sendReport();
    await promoted.waitFor('report:new');
    await admin.call('sendAlert', { params, body: alertBody() });
    await demoted.waitFor('alert:new');
    expect(demoted.received('report:new')).toEqual([]);
    await facilities.call('signOut');
    await until(() => promoted.socket.disconnected, 'the signed-out socket to close');
  });

  test('they count sign-in codes together', async () => {
    const { first, second } = await twoServers();
    const body = { email: uniqueEmail() };
    await inParallel(RATE_LIMITS.codesPerAddress.points, 2, () => first.signedOut.call('requestCode', { body }));
    expect((await second.signedOut.request('requestCode', { body })).status).toBe(429);
  });

  test('each alarm is raised once, and each mail is sent once', async () => {
    const { second, campus, db, mailbox } = await twoServers();
    const desks = await Promise.all([campus.admin.connect(), second.as(campus.dispatcher).connect()]);
    const walkers = await Promise.all(Array.from({ length: 12 }, () => campus.addMember()));
    const escorts = await Promise.all(walkers.map((walker) => startEscort(campus, walker)));
    await Promise.all(walkers.map((walker) => campus.sendReport({}, walker)));
    await sendAlert(campus, 'emergency');

    await db.updateTable('escorts').set({ deadline: 0, dueAt: 0 }).execute();
    await until(() => desks.every((desk) => desk.received('escort:alarm').length >= escorts.length), 'the alarms');
    await db.updateTable('escorts').set({ escalateAt: 0, dueAt: 0 }).execute();
    await db.updateTable('reports').set({ escalateAt: 0 }).execute();

    const mailed = (words) => mailbox.mails.filter(({ subject }) => subject.includes(words)).length;
    const tally = () => ({ alarm: mailed('alarm'), report: mailed('report'), alert: mailed('Emergency') });
    const expected = { alarm: 2 * walkers.length, report: 2 * walkers.length, alert: walkers.length + 4 };
    await until(() => Object.entries(tally()).every(([kind, count]) => count >= expected[kind]), 'the mail');
    await until(async () => (await db.selectFrom('mail_queue').selectAll().execute()).length === 0, 'an empty queue');
    expect(tally()).toEqual(expected);
    for (const desk of desks) {
      const alarmed = desk.received('escort:alarm').map(({ escortId }) => escortId);
      expect(alarmed.sort()).toEqual(escorts.map(({ id }) => id).sort());
    }
  });

  test('killing one loses no report, and the other raises the alarm of an escort that it began', async () => {
    const { first, second, campus, db } = await twoServers();
    const desk = await second.as(campus.dispatcher).connect();
    const escort = await startEscort(campus);
    const acknowledged = [];
    await inParallel(50, 8, async (index) => {
      if (index === 25) void first.stop('SIGKILL');
      const input = { params: campus.params, body: campus.reportBody() };
      const sendTo = (server) => server.as(campus.reporter).call('createReport', input);
      acknowledged.push((await sendTo(first).catch(() => sendTo(second))).id);
    });

    const stored = await db.selectFrom('reports').select('id').execute();
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    await db.updateTable('escorts').set({ deadline: 0, dueAt: 0 }).execute();
    expect((await desk.waitFor('escort:alarm')).escortId).toBe(escort.id);
  });

  test('an alert sent while one is not listening still reaches its phones, however often that happens', async () => {
    const { second, campus, db } = await twoServers();
    const phone = await phoneOf(second.as(campus.reporter));
    for (let outage = 0; outage < 5; outage++) {
      await until(() => cutListener(db, 'second'), 'a listener to cut');
      await phone.learnsOf(await sendAlert(campus));
    }
  });

  test('across a PostgreSQL crash, both refuse clearly, recover, and deliver the next alert', async () => {
    const cluster = await startPostgresCluster();
    const { first, second, campus } = await twoServers(cluster.url);
    const phones = await Promise.all([first, second].map((server) => phoneOf(server.as(campus.reporter))));
    const report = await campus.sendReport();

    cluster.crash();
    const refused = await campus.reporter.request('createReport', { params: campus.params, body: campus.reportBody() });
    const health = await fetch(`${second.url}/health`);
    cluster.start();
    expect([refused.status, health.status]).toEqual([503, 503]);

    const alert = await until(() => sendAlert(campus).catch(() => undefined), 'the first server');
    await Promise.all(phones.map((phone) => phone.learnsOf(alert)));
    const { items } = await second.as(campus.reporter).call('listReports', { params: campus.params });
    expect(items.map(({ id }) => id)).toEqual([report.id]);
  });
});
