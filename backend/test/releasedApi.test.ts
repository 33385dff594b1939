import { expect, test } from 'vitest';
import { breakingChanges } from './support/breakingChanges';
import { readReleased } from './support/released';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const released = readReleased('openapi.json');

test('today’s API breaks no app of release 0.1.0', async () => {
  const today = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  expect(breakingChanges(released, today)).toEqual([]);
});

/** The faults found after one edit to a copy of the released document. */
function faultsAfter(edit) {
  const { paths } = structuredClone(released);
  const json = ({ content }) => content['application/json'].schema;
  const report = json(paths['/reports/{id}'].get.responses[200]);
  const history = report.properties.history.items;
  const { get: list, post } = paths['/orgs/{id}/alerts'];
  edit({
    paths,
    report,
    fields: report.properties,
    kinds: history.oneOf ?? history.anyOf,
    list,
    alert: json(post.requestBody),
  });
  return breakingChanges(released, { paths });
}

function addField(object, name, required) {
  object.properties[name] = { type: 'string' };
  if (required) object.required.push(name);
}

const REPORT = 'GET /reports/{id} reply 200';
const [LIST, SEND] = ['GET /orgs/{id}/alerts query', 'POST /orgs/{id}/alerts body'];
const merged = { type: 'object', properties: { kind: { type: 'string', enum: ['merged'] } } };

test.each([
  ['DELETE /me is gone', ({ paths }) => delete paths['/me'].delete],
  ['GET /config session is now required', ({ paths }) => (paths['/config'].get.security = [{ session: [] }])],
  [`${REPORT}.text is gone`, ({ fields }) => delete fields.text],
  [`${REPORT}.photos[].width is gone`, ({ fields }) => delete fields.photos.items.properties.width],
  [`${REPORT}.id may now be absent`, ({ report }) => report.required.shift()],
  [`${REPORT}.text may now be null`, ({ fields }) => (fields.text = { anyOf: [fields.text, { type: 'null' }] })],
  [`${REPORT}.status lost the value closed`, ({ fields }) => fields.status.enum.pop()],
  [`${REPORT}.status gained the value parked`, ({ fields }) => fields.status.enum.push('parked')],
  [`${REPORT}.status is no longer a closed list`, ({ fields }) => delete fields.status.enum],
  [`${REPORT}.locationSource gained the value wifi`, ({ fields }) => fields.locationSource.anyOf[0].enum.push('wifi')],
  [`${REPORT}.history[].kind gained the value merged`, ({ kinds }) => kinds.push(merged)],
  [`${REPORT}.history[](handover).byName is gone`, ({ kinds }) => delete kinds[1].properties.byName],
  [`${SEND}.title is gone`, ({ alert }) => delete alert.properties.title],
  [`${SEND}.severity lost the value emergency`, ({ alert }) => alert.properties.severity.enum.pop()],
  [`${SEND}.clientId is now required`, ({ alert }) => alert.required.push('clientId')],
  [`${SEND}.area is now required`, ({ alert }) => addField(alert, 'area', true)],
  [`${LIST} cursor is gone`, ({ list }) => list.parameters.shift()],
  [
    `${LIST} area is now required`,
    ({ list }) => list.parameters.push({ in: 'query', name: 'area', required: true, schema: {} }),
  ],
])('the check finds that %s', (fault, edit) => {
  expect(faultsAfter(edit)).toEqual([fault]);
});

test('the check allows new routes, reply fields, optional inputs and input values', () => {
  const faults = faultsAfter(({ paths, report, alert }) => {
    paths['/drills'] = structuredClone(paths['/orgs']);
    addField(report, 'area', true);
    addField(alert, 'area', false);
    alert.properties.severity.enum.push('drill');
  });
  expect(faults).toEqual([]);
});
