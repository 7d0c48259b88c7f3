import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../core/settings';
import { SECOND } from '../core/time';
import type { Email } from './Email';
import { renderHtml, renderText } from './renderEmail';

/**
 * `refused` is final and `deferred` is worth a retry; in both the server took
 * nothing. `unknown` means that it got the message and never answered.
 */
export type SendOutcome = 'sent' | 'refused' | 'deferred' | 'unknown';

export type Mailer = { send(email: Email): Promise<SendOutcome> };

/** Unencoded, because quoted-printable folds long links and base64 hides them. */
const unencodedTextPart = (text: string): string =>
  `Content-Type: text/plain; charset=utf-8\nContent-Transfer-Encoding: 8bit\n\n${text}`.replaceAll(
    '\n',
    '\r\n',
  );

export const createMailer = (
  { SMTP_URL, MAIL_FROM }: Settings,
  log: Logger,
): Mailer => ({
  async send(email) {
    // One connection a message: a pool would resend by itself after a dropped connection.
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: 10 * SECOND,
      greetingTimeout: 10 * SECOND,
      socketTimeout: 20 * SECOND,
    });
    let handedOver = false;
    async function* watched(message: Readable): AsyncGenerator<Buffer> {
      yield* message;
      handedOver = true;
    }
    transport.use('stream', (mail, done) => {
      mail.message.processFunc(message =>
        Readable.from(watched(message), { objectMode: false }),
      );
      done();
    });
    // As objects, addresses are never parsed into lists.
    const to = { name: '', address: email.to };
    try {
      await transport.sendMail({
        envelope: { from: MAIL_FROM, to: [to], use8BitMime: true },
        from: MAIL_FROM,
        to,
        replyTo: email.replyTo && { name: '', address: email.replyTo },
        subject: email.subject,
        headers: { 'Auto-Submitted': 'auto-generated' },
        text: { raw: unencodedTextPart(renderText(email)) },
        html: renderHtml(email),
        attachments: email.attachment && [email.attachment],
      });
      return 'sent';
    } catch (err) {
      log.warn({ err }, 'mail not sent');
      const { responseCode } = err as { responseCode?: number };
      if (responseCode) {
        return responseCode >= 500 ? 'refused' : 'deferred';
      }
      return handedOver ? 'unknown' : 'deferred';
    }
  },
});
