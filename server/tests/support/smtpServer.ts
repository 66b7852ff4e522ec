import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REFUSED_DOMAIN = 'refused.example.com';

/** Starts an SMTP server for the test file. It refuses recipients at `REFUSED_DOMAIN`. */
export async function startSmtpServer() {
  const messageByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(REFUSED_DOMAIN) ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, callback) {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) messageByRecipient.set(address, message);
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessage: (email: string) => messageByRecipient.get(email),
    getCode: (email: string) => messageByRecipient.get(email)!.match(/code is (\d{6})/)![1]!,
  };
}
