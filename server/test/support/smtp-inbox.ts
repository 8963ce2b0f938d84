import { simpleParser, type ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export const createEmailAddress = () => `${randomUUID()}@understudy.test`;

/** A real SMTP server on loopback. Call it before `useTestServer`, which needs its `url`. */
export function useSmtpInbox() {
  const messages: { recipient: string; mail: ParsedMail }[] = [];
  const inbox = {
    url: '',
    mode: 'accept' as 'accept' | 'rejectRecipient' | 'neverGreet',
    listMessages: (email: string) =>
      messages.filter(({ recipient }) => recipient === email).map(({ mail }) => mail),
    getLatestCode: (email: string) => /\d{6}/.exec(inbox.listMessages(email).at(-1).text)[0],
    /** Requests a code through the API and returns it. */
    async requestCode(client, email: string) {
      const { status } = await client.post('/auth/email/request', { email });
      if (status !== 204) throw new Error(`The code request returned status ${status}.`);
      return inbox.getLatestCode(email);
    },
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      if (inbox.mode !== 'neverGreet') callback();
    },
    onRcptTo({ address }, _session, callback) {
      callback(inbox.mode === 'rejectRecipient' ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      messages.push({ recipient: envelope.rcptTo[0].address, mail: await simpleParser(stream) });
      callback();
    },
  });

  beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    inbox.url = `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
  });
  beforeEach(() => {
    inbox.mode = 'accept';
  });
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return inbox;
}
