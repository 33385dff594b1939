// Given the path of an installed `campus-safety`, fails unless it serves the web app and carries a report to the desk.
import assert from 'node:assert/strict';
import { createCampus } from '../test/support/campus';
import { cleanUp } from './support/processes';
import { startProgram } from './support/program';
import { useEveryFeature } from './support/scenes';

try {
  const program = await startProgram({ command: [process.argv[2]] });
  const page = await (await fetch(program.url)).text();
  let code = '';
  for (const [, script] of page.matchAll(/<script[^>]* src="([^"]+)"/g)) {
    const bundle = await fetch(new URL(script, program.url));
    assert.match(bundle.headers.get('content-type') ?? '', /javascript/);
    code += await bundle.text();
  }
  assert(code.includes('Report a Problem'), 'The first page does not load the app.');
  assert.match(await (await fetch(new URL('/privacy', program.url))).text(), /Who sees what/);

  const campus = await createCampus(program);
  const desk = await campus.dispatcher.connect();
  const report = await useEveryFeature(campus);
  assert.equal((await desk.waitFor('report:new')).reportId, report.id);
  const photo = await campus.dispatcher.request('getPhoto', { params: { fileRef: report.photos[0].fileRef } });
  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
  const file = 'name,lat,lon\nGym,49.2683,-123.2492';
  assert.equal((await campus.admin.call('importPlaces', { params: campus.params, file })).added, 1);
  assert.equal(await program.stop(), 0);
} finally {
  await cleanUp();
}
