import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a real SMTP server on loopback for the current test. */
export async function startSmtpServer(
  options: SMTPServerOptions = {},
): Promise<{ smtpUrl: string; messages: ParsedMail[] }> {
  const messages: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
  };
}
