import { randomBase32, sha256 } from '../core/crypto';

/** 160 random bits. The token goes into one email and nowhere else. */
export const newLinkToken = (): { token: string; tokenHash: string } => {
  const token = randomBase32(32);
  return { token, tokenHash: sha256(token) };
};

// Mail clients glue punctuation to a link, and trackers append parameters even without a `?`.
const TOKEN_AS_IT_ARRIVES = /^([a-z0-9]{32})[.,;:!)\]>/"'\s]{0,8}(?:&.*)?$/i;

export const hashOfArrivingToken = (pathAfterPrefix: string): string | null => {
  const token = TOKEN_AS_IT_ARRIVES.exec(pathAfterPrefix)?.[1];
  return token ? sha256(token.toLowerCase()) : null;
};
