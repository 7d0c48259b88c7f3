// Mail is read on lock screens and by strangers, so neither message names the driver or the outcome.
import { formatInstant } from '../core/time';
import { paragraph, smallPrint } from '../mail/Email';
import type { Email } from '../mail/Email';
import type { MailFacts } from './liveShares';

export const linkEmail = (
  { recipientEmail, senderEmail, note, expiresAt, timezone }: MailFacts,
  url: string,
): Email => ({
  to: recipientEmail,
  replyTo: senderEmail,
  subject: `${senderEmail} shared a test result with you`,
  heading: 'A test result was shared with you',
  blocks: [
    paragraph(
      `${senderEmail} sent you a confidential document${note ? ', with this note:' : '.'}`,
    ),
    ...(note ? [{ kind: 'quote', text: note } as const] : []),
    { kind: 'link', text: 'Open the result', url },
    paragraph(
      `The link works until ${formatInstant(expiresAt, timezone)}. You need no account.`,
    ),
    smallPrint(
      'Anyone who has the link can open the document, so please do not forward this email. If it was not meant for you, reply to tell the sender, then delete it.',
    ),
  ],
});

export const replacedEmail = ({
  recipientEmail,
  senderEmail,
  createdAt,
  timezone,
  orderNumber,
}: MailFacts): Email => ({
  to: recipientEmail,
  replyTo: senderEmail,
  subject: 'A test result shared with you was replaced',
  heading: 'A test result was replaced',
  blocks: [
    paragraph(
      `The result that ${senderEmail} shared with you on ${formatInstant(createdAt, timezone)} has been replaced by a corrected version.`,
    ),
    paragraph(
      'Do not rely on the earlier document or a copy of it. Its link no longer works. Reply to this email to ask the sender for the new one.',
    ),
    smallPrint(`The earlier file was named ${orderNumber}.pdf.`),
  ],
});
