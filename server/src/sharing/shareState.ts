import type { Share } from '@drug-test-ordering/contract';

export type Endings = {
  revokedAt: Date | null;
  expiresAt: Date;
  supersededAt: Date | null;
};

/** The one place that decides whether a share is live. Only `active` is. */
export const shareState = (
  { revokedAt, expiresAt, supersededAt }: Endings,
  now: Date,
): Share['state'] => {
  if (revokedAt) {
    return 'revoked';
  }
  if (supersededAt && supersededAt < expiresAt) {
    return 'superseded';
  }
  return supersededAt || now >= expiresAt ? 'expired' : 'active';
};
