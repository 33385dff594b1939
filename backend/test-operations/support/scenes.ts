import { HOUR } from '@campus/domain/rules/time';
import type { Campus } from '../../test/support/campus';
import { startMailbox, type Mailbox } from '../../test/support/mailbox';
import { makePhoto } from '../../test/support/photos';
import { createTestDatabase } from '../../test/support/postgres';
import { atCleanUp } from './processes';

export const POSITION = { lat: 49.261937, lon: -123.253418 };

export function alertBody(severity = 'warning') {
  const expiresAt = new Date(Date.now() + HOUR).toISOString();
  return { title: 'South Building closed', body: 'There is no heat. Use the library.', severity, expiresAt };
}

export function startEscort({ reporter, params }: Campus, walker = reporter) {
  const body = { destLat: POSITION.lat, destLon: POSITION.lon, expectedMinutes: 5 };
  return walker.call('startEscort', { params, body });
}

/** Stores one of each thing that people make, and returns the report. */
export async function useEveryFeature(campus: Campus) {
  const { admin, dispatcher, reporter, params } = campus;
  const upload = async (width: number) =>
    (await reporter.call('uploadPhoto', { params, file: await makePhoto({ width }) })).fileRef;
  await admin.call('createPlace', { params, body: { name: 'Library', ...POSITION } });
  const report = await campus.sendReport({ ...POSITION, fileRefs: [await upload(640), await upload(700)] });
  const thread = { id: report.id };
  await reporter.call('postMessage', { params: thread, body: { text: 'He went inside', fileRef: await upload(500) } });
  await dispatcher.call('changeStatus', { params: thread, body: { status: 'acknowledged' } });
  await dispatcher.call('sendAlert', { params, body: alertBody() });
  const walk = { id: (await startEscort(campus)).id };
  const points = [{ ...POSITION, accuracyM: 5, at: new Date().toISOString() }];
  await reporter.call('addEscortPoints', { params: walk, body: { points } });
  await reporter.call('declareSafe', { params: walk });
  return report;
}

export async function openMailbox(): Promise<Mailbox> {
  const mailbox = await startMailbox();
  atCleanUp(mailbox.stop);
  return mailbox;
}

export async function emptyPostgres(): Promise<string> {
  const { url, drop } = await createTestDatabase();
  atCleanUp(drop);
  return url;
}
