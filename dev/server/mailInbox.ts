import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {listenOnFreePort, type LocalServer, LOOPBACK_HOST} from './loopback';

interface MailMessage {
  recipient: string;
  subject?: string;
  text?: string;
}

export interface MailInbox extends LocalServer {
  /** Newest first. */
  messages: MailMessage[];
  findCode(email: string): string | undefined;
}

/** An SMTP server that keeps every message in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: MailMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({subject, text}) => {
        messages.unshift({
          recipient: envelope.rcptTo[0].address,
          subject,
          text,
        });
        callback();
      }, callback);
    },
  });
  return {
    url: `smtp://${LOOPBACK_HOST}:${await listenOnFreePort(smtp.server)}`,
    messages,
    findCode: email =>
      messages
        .find(({recipient}) => recipient === email)
        ?.text?.match(/\b\d{6}\b/)?.[0],
    stopServer: () => new Promise(resolve => smtp.close(resolve)),
  };
}
