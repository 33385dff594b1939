import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCampus } from '../test/support/campus';
import { until } from '../test/support/client';
import { atCleanUp, cleanUp, findOnPath, freePort, launch, tempFolder } from './support/processes';
import { startProgram } from './support/program';

const nginx = findOnPath('nginx');

describe.runIf(nginx)('behind the shipped nginx configuration', () => {
  let campus, ca, secureUrl, plainUrl;

  beforeAll(async () => {
    const folder = tempFolder();
    const [securePort, plainPort] = [await freePort(), await freePort()];
    [secureUrl, plainUrl] = [`https://127.0.0.1:${securePort}`, `http://127.0.0.1:${plainPort}`];
    const program = await startProgram({ env: { PUBLIC_URL: secureUrl, TRUST_PROXY: 'loopback' } });
    campus = await createCampus(program);

    const certify = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext';
    execFileSync('openssl', [...certify.split(' '), 'subjectAltName=IP:127.0.0.1'], { cwd: folder, stdio: 'ignore' });
    ca = readFileSync(join(folder, 'fullchain.pem'), 'utf8');
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (kind) => `${kind}_temp_path ${folder}/${kind};`,
    );
    // Only addresses and paths differ from what is shipped.
    const config = readFileSync(new URL('../../deploy/nginx/nginx.conf', import.meta.url), 'utf8')
      .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
      .replace('listen 443', `listen 127.0.0.1:${securePort}`)
      .replace('app:8080', new URL(program.url).host)
      .replaceAll(/\/etc\/nginx\/tls|\/var\/log\/nginx|\/run/g, folder)
      .replace('http {', `http { ${scratch.join(' ')}`);
    writeFileSync(join(folder, 'nginx.conf'), config);
    const proxy = launch([nginx, '-e', 'stderr', '-c', join(folder, 'nginx.conf'), '-g', 'daemon off;']);
    atCleanUp(() => proxy.stop());
    await until(() => {
      if (proxy.child.exitCode !== null) throw new Error(proxy.stderr);
      return viaTls('/health').catch(() => undefined);
    }, 'nginx');
  });
  afterAll(cleanUp);

  async function viaTls(path, body, headers = {}) {
    const sending = request(secureUrl + path, {
      ca,
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${campus.reporter.token}`, 'content-type': 'application/json', ...headers },
    });
    const [response] = await once(sending.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: JSON.parse((await text(response)) || '{}') };
  }

  test('plain HTTP is sent to HTTPS, which carries the security headers', async () => {
    const plain = await fetch(`${plainUrl}/alerts`, { redirect: 'manual' });
    expect([plain.status, plain.headers.get('location')]).toEqual([301, 'https://127.0.0.1/alerts']);
    const { status, headers } = await viaTls('/health');
    expect(status).toBe(204);
    expect(headers['strict-transport-security']).toContain('max-age');
    expect(headers['content-security-policy']).toContain(secureUrl.replace('https', 'wss'));
  });

  test('a report with a photo of several megabytes reaches the desk over a secure socket', async () => {
    const desk = io(secureUrl, { ca, transports: ['websocket'], auth: { token: campus.dispatcher.token } });
    atCleanUp(() => desk.close());
    await once(desk, 'connect');
    const announced = once(desk, 'report:new');

    const raw = { width: 1500, height: 1000, channels: 3 };
    const form = new FormData();
    form.set('file', new Blob([await sharp(randomBytes(4_500_000), { raw }).png().toBuffer()]));
    const encoded = new Response(form);
    const org = `/api/v1/orgs/${campus.org.id}`;
    const type = Object.fromEntries(encoded.headers);
    const upload = await viaTls(`${org}/photos`, Buffer.from(await encoded.arrayBuffer()), type);
    const report = await viaTls(
      `${org}/reports`,
      JSON.stringify(campus.reportBody({ fileRefs: [upload.body.fileRef] })),
    );

    expect(report.body.photos).toMatchObject([{ width: 1500 }]);
    expect(await announced).toMatchObject([{ reportId: report.body.id }]);
  });

  test("a body that is too large gets the server's own refusal", async () => {
    const answer = await viaTls(`/api/v1/orgs/${campus.org.id}/reports`, '{', { 'content-length': 2 ** 30 });
    expect(answer).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });
});
