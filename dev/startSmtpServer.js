import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './emulatorConfig.js';

/**
 * Starts an SMTP server on loopback that delivers nothing and runs until `signal` aborts.
 * Returns its port (a free one if `port` is 0) and `messages`, the mail received so far.
 */
export async function startSmtpServer({ port, signal }) {
  const messages = [];

  async function storeMessage(stream, envelope) {
    const { subject, text, html } = await simpleParser(stream);
    const recipients = envelope.rcptTo.map(({ address }) => address);
    messages.push({ recipients, subject, text, html });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream, session.envelope).then(() => callback(), callback);
    },
  });
  const socketServer = server.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  signal.addEventListener('abort', () => server.close());
  return { port: socketServer.address().port, messages };
}
