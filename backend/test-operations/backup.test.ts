import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { create } from 'tar';
import { afterEach, expect, test } from 'vitest';
import { SQLITE_FILE } from '../src/database/connection';
import { createCampus } from '../test/support/campus';
import { makePhoto } from '../test/support/photos';
import { cleanUp, tempFolder } from './support/processes';
import { runProgram, startProgram } from './support/program';
import { useEveryFeature } from './support/scenes';

afterEach(cleanUp);

function contentsOf(dataDir) {
  const db = new Sqlite(join(dataDir, SQLITE_FILE), { readonly: true });
  const tables = db.prepare(`select name from sqlite_master where type = 'table'`).pluck().all();
  const records = Object.fromEntries(tables.map((name) => [name, db.prepare(`select * from ${name}`).all()]));
  db.close();
  const photos = readdirSync(join(dataDir, 'photos')).map((name) => [
    name,
    readFileSync(join(dataDir, 'photos', name), 'base64'),
  ]);
  return { records, photos };
}

async function servingCampus() {
  const program = await startProgram();
  const campus = await createCampus(program);
  const report = await useEveryFeature(campus);
  const file = join(tempFolder(), 'campus.tar.gz');
  return { program, campus, report, file, backUp: () => runProgram(['backup', file], program.env) };
}

test('a backup made while serving restores every record and photo into an empty folder', async () => {
  const { program, campus, report, file, backUp } = await servingCampus();
  expect(await backUp()).toMatchObject({ code: 0, stdout: expect.stringContaining('3 photos') });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(readdirSync(join(file, '..'))).toEqual(['campus.tar.gz']);

  const env = { DATA_DIR: join(tempFolder(), 'new') };
  expect(await runProgram(['restore', file], env)).toMatchObject({ code: 0, stderr: '' });
  const restored = contentsOf(env.DATA_DIR);
  expect(restored.photos).toHaveLength(6);
  expect(restored).toEqual(contentsOf(program.env.DATA_DIR));

  const dispatcher = (await startProgram({ env })).as(campus.dispatcher);
  const params = { id: report.id };
  expect(await dispatcher.call('getReport', { params })).toEqual(await campus.dispatcher.call('getReport', { params }));
});

test('under writes and deletions, a backup holds all that came before it, and each photo that it lists', async () => {
  const { campus, file, backUp } = await servingCampus();
  const photo = await makePhoto();
  const member = await campus.addMember();
  async function reportWithPhoto(from) {
    const { fileRef } = await from.call('uploadPhoto', { params: campus.params, file: photo });
    return (await campus.sendReport({ fileRefs: [fileRef] }, from)).id;
  }
  const kept = [];
  for (let round = 0; round < 10; round++) kept.push(await reportWithPhoto(campus.reporter));

  let done = false;
  const backingUp = backUp().finally(() => (done = true));
  for (let round = 0; round < 50 && !done; round++)
    await member.call('deleteReport', { params: { id: await reportWithPhoto(member) } });
  expect(await backingUp).toMatchObject({ code: 0, stdout: expect.not.stringContaining('no file') });

  const DATA_DIR = tempFolder();
  await runProgram(['restore', file], { DATA_DIR });
  const { records, photos } = contentsOf(DATA_DIR);
  expect(records.reports.map(({ id }) => id)).toEqual(expect.arrayContaining(kept));
  expect(photos.map(([name]) => name).sort()).toEqual(
    records.photos.flatMap(({ id }) => [`${id}.jpg`, `${id}.thumb.jpg`]).sort(),
  );
});

test('a backup says when a photo has gone missing from the disk, and saves the rest', async () => {
  const { program, report, backUp } = await servingCampus();
  rmSync(join(program.env.DATA_DIR, 'photos', `${report.photos[0].id}.jpg`));
  expect((await backUp()).stdout).toMatch(/2 photos .* 1 more had no file/);
});

test('neither command overwrites anything', async () => {
  const { program, campus, file, backUp } = await servingCampus();
  await backUp();
  const saved = readFileSync(file);
  await campus.sendReport();
  const before = contentsOf(program.env.DATA_DIR);

  expect(await backUp()).toMatchObject({ code: 1, stderr: expect.stringContaining('already exists') });
  expect(await runProgram(['restore', file], program.env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already holds data'),
  });
  expect(readFileSync(file).equals(saved)).toBe(true);
  expect(contentsOf(program.env.DATA_DIR)).toEqual(before);
});

test('a cut, damaged, foreign, newer or absent backup is refused in one line, and nothing is left behind', async () => {
  const { file, backUp } = await servingCampus();
  await backUp();
  const whole = readFileSync(file);
  const cwd = tempFolder();
  writeFileSync(join(cwd, 'cut'), whole.subarray(0, -100));
  writeFileSync(join(cwd, 'damaged'), Buffer.from(whole).fill(7, 2000, 2010));
  writeFileSync(join(cwd, 'backup.json'), JSON.stringify({ format: 2, createdAt: '' }));
  writeFileSync(join(cwd, SQLITE_FILE), '');
  await create({ cwd, gzip: true, file: join(cwd, 'foreign') }, ['cut']);
  await create({ cwd, gzip: true, file: join(cwd, 'newer') }, ['backup.json', SQLITE_FILE]);

  for (const name of ['cut', 'damaged', 'foreign', 'newer', 'absent']) {
    const DATA_DIR = tempFolder();
    const { code, stderr } = await runProgram(['restore', join(cwd, name)], { DATA_DIR });
    expect({ name, code, left: readdirSync(DATA_DIR) }).toEqual({ name, code: 1, left: [] });
    expect(stderr).toMatch(/^campus-safety: .* was not restored: .*\n$/);
  }
});

test('a backup of the wrong folder, or of PostgreSQL, is refused rather than made empty', async () => {
  const DATA_DIR = tempFolder();
  const file = join(tempFolder(), 'campus.tar.gz');
  expect((await runProgram(['backup', file], { DATA_DIR })).stderr).toContain('holds no database');
  const DATABASE_URL = 'postgres://127.0.0.1/campus';
  expect((await runProgram(['backup', file], { DATA_DIR, DATABASE_URL })).stderr).toContain('pg_dump');
  expect(existsSync(file)).toBe(false);
});
