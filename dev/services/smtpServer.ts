import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import type { Inbox } from './Inbox';
import { LOOPBACK_ADDRESS } from './ports';
import type { Service } from './processes';

/** Accepts every email and delivers it to `inbox` only. */
export async function startSmtpServer(inbox: Inbox, port: number): Promise<Service> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '', html }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? '';
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({ recipient: address, code, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  server.on('error', error => console.error(`SMTP inbox: ${error.message}`));
  return { stop: () => new Promise(resolve => server.close(resolve)) };
}
