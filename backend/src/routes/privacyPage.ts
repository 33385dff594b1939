import { readFile } from 'node:fs/promises';
import { PRIVACY_PATH } from '@campus/domain/contract/route';
import type { FastifyInstance } from 'fastify';
import { marked } from 'marked';
import type { Settings } from '../config/settings';

const END_OF_PAGE = '<!-- end of the served page -->';
const TRAIL_RETENTION = /\d+ days after its end \(`TRAIL_RETENTION_DAYS`\)/;

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 640px; margin: 0 auto; padding: 20px; font: 1rem/1.5 system-ui, sans-serif; }
  h1 { font-size: 1.75rem; line-height: 1.2; }
  h2 { margin-top: 32px; font-size: 1.125rem; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 0.875rem; }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid #8884; text-align: left; vertical-align: top; }`;

function render(manual: string, { TRAIL_RETENTION_DAYS: days }: Settings): string {
  const [forUsers = ''] = manual.split(END_OF_PAGE);
  const text = forUsers.replace(TRAIL_RETENTION, `${days} ${days === 1 ? 'day' : 'days'} after its end`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Campus Safety</title>
<style>${STYLE}</style>
<main>${marked(text, { async: false })}</main>
</html>`;
}

/** The operator's own policy, or else the first part of `file`, which is docs/privacy.md. */
export function registerPrivacyPage(app: FastifyInstance, settings: Settings, file: string): void {
  let page: string | undefined;
  app.get(PRIVACY_PATH, async (_request, reply) => {
    if (settings.PRIVACY_URL) return reply.redirect(settings.PRIVACY_URL);
    page ??= render(await readFile(file, 'utf8'), settings);
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}
