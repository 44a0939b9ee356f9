import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {SMTPServer} from 'smtp-server';
import type {MailMessage} from './client';

const HOST = '127.0.0.1';
const MAX_MESSAGE_COUNT = 1000;

export interface Mailbox {
  stop(): Promise<void>;
}

/** Accepts any mail over SMTP, keeps it in memory, and lists it at `GET /messages?to=`. */
export async function startMailbox(ports: {
  smtp: number;
  http: number;
}): Promise<Mailbox> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          messages.unshift({to: address.toLowerCase(), subject, text});
        }
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A client that drops its connection would otherwise end the process.
  smtpServer.on('error', error => console.error(`Mailbox: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${HOST}`);
    if (url.pathname !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    const to = url.searchParams.get('to')?.toLowerCase();
    const items = messages.filter(message => !to || message.to === to);
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({items}));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, HOST), 'listening'),
    once(httpServer.listen(ports.http, HOST), 'listening'),
  ]);

  return {
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
