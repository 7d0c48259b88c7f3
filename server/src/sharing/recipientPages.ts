import type { FastifyReply } from 'fastify';
import { html } from '../core/html';
import { PALETTE } from '../core/palette';
import { formatInstant } from '../core/time';
import { pageSender } from '../http/page';
import type { ShareFacts } from './liveShares';

const sendDocumentPage = pageSender({
  icon: 'document',
  style: `blockquote{padding:16px 20px;border-radius:24px;background:${PALETTE.field};white-space:pre-wrap}code{font-size:12px}`,
});

export const sendSharePage = (
  reply: FastifyReply,
  share: ShareFacts,
): FastifyReply =>
  sendDocumentPage(reply, {
    title: 'A test result was shared with you',
    body: html`<p><small>From</small><br /><b>${share.senderEmail}</b></p>
      ${share.note && html`<blockquote>${share.note}</blockquote>`}
      <p>
        <small>This link works until</small><br /><b
          >${formatInstant(share.expiresAt, share.timezone)}</b
        >
      </p>
      <form method="post">
        <button class="main">View</button>
        <button name="action" value="download">Download</button>
      </form>
      <small
        >This PDF is confidential. The sender sees when it is opened.</small
      >
      <small>SHA-256 <code>${share.documentSha256}</code></small>`,
  });

const sendClockPage = pageSender({ icon: 'clock' });

/** The same bytes whatever was wrong with the link, so that it gives nothing away. */
export const sendExpiryPage = (reply: FastifyReply): FastifyReply =>
  sendClockPage(reply, {
    status: 410,
    title: 'This link has expired.',
    body: html`<p>
        Ask the sender for a new one. A reply to the email that held the link
        goes to them.
      </p>
      <small
        >To keep results private, a link works for seven days at most.</small
      >`,
  });
