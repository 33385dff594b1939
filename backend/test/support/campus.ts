import { randomBytes, randomUUID } from 'node:crypto';
import type { Role } from '@campus/domain/rules/access';
import type { Category } from '@campus/domain/schemas/organization';
import type { TestServer, TestUser } from './testServer';

export type Campus = Awaited<ReturnType<typeof createCampus>>;

export function uniqueEmail(label = 'user'): string {
  return `${label}.${randomBytes(5).toString('hex')}@example.edu`;
}

/** An organization with the suggested categories and one member in each role. */
export async function createCampus(server: Pick<TestServer, 'signIn'>, name = 'North Campus') {
  const admin = await server.signIn(uniqueEmail('admin'), 'Ada Admin');
  const org = await admin.call('createOrg', { body: { name } });
  const params = { id: org.id };
  await admin.call('addSuggestedCategories', { params });
  const categories = (await admin.call('listCategories', { params })).items as [Category, ...Category[]];

  async function addMember(role: Role = 'reporter', displayName = 'Morgan Member'): Promise<TestUser> {
    const member = await server.signIn(uniqueEmail(role), displayName);
    await member.call('joinOrg', { body: { joinCode: org.joinCode } });
    if (role !== 'reporter')
      await admin.call('changeRole', { params: { ...params, userId: member.user.id }, body: { role } });
    return member;
  }

  const [dispatcher, facilities, reporter] = await Promise.all([
    addMember('dispatcher', 'Dana Dispatcher'),
    addMember('facilities', 'Fran Facilities'),
    addMember('reporter', 'Riley Reporter'),
  ]);

  /** A valid body for `createReport`, to the security desk unless `fields` say otherwise. */
  const reportBody = (fields: object = {}) => ({
    clientId: randomUUID(),
    categoryId: categories[0].id,
    text: 'Someone is trying doors',
    ...fields,
  });

  return {
    org,
    params,
    admin,
    dispatcher,
    facilities,
    reporter,
    categories,
    addMember,
    reportBody,
    sendReport: (fields: object = {}, from: TestUser = reporter) =>
      from.call('createReport', { params, body: reportBody(fields) }),
  };
}
