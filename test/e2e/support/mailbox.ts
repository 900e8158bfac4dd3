import { once } from 'node:events';
import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that keeps what it is sent. */
export async function startMailbox() {
  const unread = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        unread.push(...envelope.rcptTo.map(({ address }) => ({ address, mail })));
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** Waits for the oldest unread message to `address` whose subject matches. */
    async take(address, subject = /./) {
      const find = () =>
        unread.findIndex((sent) => sent.address === address && subject.test(sent.mail.subject));
      await expect.poll(find, { message: `mail to ${address}` }).not.toBe(-1);
      return unread.splice(find(), 1)[0].mail;
    },
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
