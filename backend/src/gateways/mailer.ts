import { createTransport } from 'nodemailer';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Opens a connection of its own, so it never waits behind bulk mail. */
  send(letter: Letter): Promise<void>;
  sendBulk(letter: Letter): Promise<void>;
  close(): void;
}

/** Short enough that a dead mail server is reported before the app's own 15 s time-out. */
const TIMEOUTS = { connectionTimeout: '5000', greetingTimeout: '8000', socketTimeout: '12000' };

function withDefaults(smtpUrl: string, defaults: Record<string, string>): string {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) }).toString();
  return url.href;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const direct = createTransport(withDefaults(smtpUrl, TIMEOUTS));
  const bulk = createTransport(withDefaults(smtpUrl, { ...TIMEOUTS, pool: 'true' }));
  const compose = ({ to, subject, text }: Letter) => ({ from, to: { name: '', address: to }, subject, text });
  return {
    send: async (letter) => void (await direct.sendMail(compose(letter))),
    sendBulk: async (letter) => void (await bulk.sendMail(compose(letter))),
    close() {
      direct.close();
      bulk.close();
    },
  };
}

/** The mail server refused this recipient for good, so trying again is useless. */
export function isRefusedForGood(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
