import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const sha256 = (data: string | Buffer): string => hash('sha256', data);

export const safeEqual = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));

// Crockford's alphabet has no i, l, o or u, so it survives being read aloud.
const BASE32 = '0123456789abcdefghjkmnpqrstvwxyz';

/** Five random bits a character. */
export const randomBase32 = (length: number): string =>
  Array.from(randomBytes(length), byte => BASE32[byte % BASE32.length]).join(
    '',
  );

/** Keyed with the server's secret. The purpose keeps one use's values from passing as another's. */
export class Signer {
  readonly #secret: string;

  constructor(secret: string) {
    this.#secret = secret;
  }

  digest(purpose: string, value: unknown): string {
    return createHmac('sha256', this.#secret)
      .update(JSON.stringify([purpose, value]))
      .digest('base64url');
  }

  /** URL-safe, and readable by its holder. */
  sign(purpose: string, claims: object): string {
    const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
    return `${payload}.${this.digest(purpose, payload)}`;
  }

  verify<Claims>(purpose: string, signed: string): Claims | null {
    const [payload = ''] = signed.split('.', 1);
    return safeEqual(signed, `${payload}.${this.digest(purpose, payload)}`)
      ? JSON.parse(Buffer.from(payload, 'base64url').toString())
      : null;
  }
}
