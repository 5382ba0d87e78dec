import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A real SMTP listener that keeps what it receives. `refusals` maps an address to an SMTP error code. */
export async function startSmtpInbox(port = 0) {
  const received = [];
  const refusals = new Map();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      const responseCode = refusals.get(address);
      done(responseCode && Object.assign(new Error(`<${address}> refused`), { responseCode }));
    },
    onData: (stream, session, done) =>
      simpleParser(stream, (error, mail) => {
        if (mail) received.push(mail);
        done(error);
      }),
  });
  // A server that is stopped in mid-letter resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const to = (address) => received.filter((mail) => mail.to.value[0].address === address);
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to,
    refusals,
    waitFor: (address, subject = /./) =>
      eventually(
        () => to(address).findLast((mail) => subject.test(mail.subject)),
        `mail ${subject} to ${address}`,
      ),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
