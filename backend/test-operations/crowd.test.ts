import { afterEach, expect, test } from 'vitest';
import { createCampus } from '../test/support/campus';
import { inParallel, send } from './support/load';
import { cleanUp } from './support/processes';
import { startProgram } from './support/program';

const PEOPLE = 10_000;

afterEach(cleanUp);

test('10,000 people behind one address all sign in, join and report', async () => {
  const program = await startProgram();
  const campus = await createCampus(program);
  const { url } = program;

  await inParallel(PEOPLE, 64, async (index) => {
    const email = `student${index}@example.edu`;
    await send({ url, path: '/auth/code', body: { email } });
    const code = await program.codeFor(email);
    const { token } = JSON.parse(await send({ url, path: '/auth/verify', body: { email, code } }));
    await send({ url, token, path: '/orgs/join', body: { joinCode: campus.org.joinCode } });
    await send({ url, token, path: `/orgs/${campus.org.id}/reports`, body: campus.reportBody() });
  });

  expect((await campus.admin.call('countReports', { params: campus.params })).waiting).toBe(PEOPLE);
}, 400_000);
