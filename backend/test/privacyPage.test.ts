import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { startTestServer } from './support/testServer';

async function fetchPage(env) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.stop());
  return fetch(`${server.url}/privacy`, { redirect: 'manual' });
}

test('anyone can read the privacy page, with this server’s retention and nothing meant for operators', async () => {
  const response = await fetchPage({ TRAIL_RETENTION_DAYS: '7' });
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  const page = await response.text();
  for (const heading of ['Who sees what', 'Hidden names', 'On the server', 'On the device'])
    expect(page).toContain(`<h2>${heading}</h2>`);
  expect(page).toContain('<td>7 days after its end</td>');
  expect(page).not.toMatch(/<code>|<script|\.md\b/);
});

test('the operator’s own policy takes its place', async () => {
  const response = await fetchPage({ PRIVACY_URL: 'https://www.example.edu/política' });
  expect([response.status, response.headers.get('location')]).toEqual([302, 'https://www.example.edu/pol%C3%ADtica']);
});

test.each(['example.edu/privacy', 'mailto:privacy@example.edu'])('PRIVACY_URL cannot be %s', (PRIVACY_URL) => {
  expect(() => readSettings({ PRIVACY_URL })).toThrow('PRIVACY_URL must look like');
});
