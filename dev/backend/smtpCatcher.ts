import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnPort, LOOPBACK_HOST } from '../ports';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface SmtpCatcher {
  url: string;
  /** The server sends a code before it responds, so the code is here once the request resolves. */
  getLatestCode: (email: string) => string;
  stop: () => Promise<void>;
}

/** Accepts every message on a free loopback port and delivers none. */
export async function startSmtpCatcher(
  onCode?: (email: string, code: string) => void,
): Promise<SmtpCatcher> {
  const codesByEmail = new Map<string, string>();

  function recordMessage(email: string, text = '') {
    const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0];
    if (!code) return;
    codesByEmail.set(email.toLowerCase(), code);
    onCode?.(email, code);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        session.envelope.rcptTo.forEach(({ address }) => recordMessage(address, text));
        callback();
      }, callback);
    },
  });
  const port = await listenOnPort(smtpServer.server);

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    getLatestCode(email) {
      const code = codesByEmail.get(email.trim().toLowerCase());
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
