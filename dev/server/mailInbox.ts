import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/auth/mailer';

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  mails: Mail[];
  stop(): Promise<void>;
}

/** A real SMTP server, on a free loopback port, that keeps what it receives. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          mails.unshift({ to: address, subject, text });
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
