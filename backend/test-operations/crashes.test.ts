import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';
import { createCampus } from '../test/support/campus';
import { until } from '../test/support/client';
import { makePhoto } from '../test/support/photos';
import { cleanUp } from './support/processes';
import { openDb, startProgram } from './support/program';

const KILLS = 50;

afterEach(cleanUp);

test(`after ${KILLS} kills under load, every acknowledged report, message and photo is there, once`, async () => {
  let program = await startProgram();
  const campus = await createCampus(program);
  const writers = await Promise.all(Array.from({ length: 8 }, () => campus.addMember()));
  const { params } = campus;
  const file = await makePhoto();
  const acknowledged = { reports: [], messages: [], photos: [] };
  let cutOff = 0;
  let finished = false;

  /** As a phone does, repeats the same request until it is answered. */
  async function insist(writer, route, input) {
    for (;;) {
      const tried = program;
      try {
        return await tried.as(writer).call(route, input);
      } catch (error) {
        if (error.status) throw error;
        cutOff += 1;
        await until(() => program !== tried, 'the restart');
      }
    }
  }

  const load = Promise.all(
    writers.map(async (writer) => {
      while (!finished) {
        const { fileRef } = await insist(writer, 'uploadPhoto', { params, file });
        const body = campus.reportBody({ fileRefs: [fileRef] });
        const { id } = await insist(writer, 'createReport', { params, body });
        acknowledged.reports.push(id);
        acknowledged.photos.push({ id: fileRef, reportId: id });
        const message = { text: 'Still here', clientId: randomUUID() };
        acknowledged.messages.push((await insist(writer, 'postMessage', { params: { id }, body: message })).id);
      }
    }),
  );
  for (let kill = 0; kill < KILLS; kill++) {
    const before = acknowledged.reports.length;
    await Promise.race([load, until(() => acknowledged.reports.length > before, 'a report')]);
    await sleep((kill * 37) % 100);
    await program.stop('SIGKILL');
    program = await startProgram({ env: program.env });
  }
  finished = true;
  await load;

  expect(cutOff).toBeGreaterThanOrEqual(KILLS);
  const db = await openDb(program.env);
  for (const table of ['reports', 'messages']) {
    const stored = await db.selectFrom(table).select('id').execute();
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged[table].sort());
  }
  const attached = db.selectFrom('photos').select(['id', 'reportId']).where('reportId', 'is not', null);
  expect(await attached.orderBy('id').execute()).toEqual(acknowledged.photos.sort((a, b) => (a.id < b.id ? -1 : 1)));
  for (const { id } of acknowledged.photos) {
    const photo = await program.as(campus.admin).call('getPhoto', { params: { fileRef: id } });
    expect(await sharp(photo).raw().toBuffer()).toHaveLength(640 * 480 * 3);
  }
}, 300_000);
