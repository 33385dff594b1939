import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Every header line. */
  headers: string;
}

export interface Mailbox {
  url: string;
  mails: Mail[];
  /** Runs for each recipient. It may wait, or throw an error with a `responseCode`. */
  onRecipient: (address: string) => void | Promise<void>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it gets. */
export async function startMailbox(): Promise<Mailbox> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      Promise.resolve(address)
        .then(mailbox.onRecipient)
        .then(() => done(), done);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        const headers = headerLines.map(({ line }) => line).join('\n');
        for (const { address } of envelope.rcptTo) mailbox.mails.push({ to: address, subject, text, headers });
        done();
      }, done);
    },
  });
  // A client that hangs up is no fault of the mailbox.
  server.on('error', () => undefined);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    onRecipient: () => undefined,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
