import { emailField } from '@drug-test-ordering/contract';
import { distance } from 'fastest-levenshtein';

// Only names long enough that a near miss is a slip and not a company: up.com is a railroad.
const MAIL_PROVIDERS = [
  'gmail.com',
  'yahoo.com',
  'hotmail.com',
  'outlook.com',
  'icloud.com',
  'comcast.net',
  'verizon.net',
  'sbcglobal.net',
  'bellsouth.net',
  'protonmail.com',
];

/** Real domains that lie one slip from a provider. */
const LOOKALIKES = ['mail.com', 'email.com', 'ymail.com', 'cloud.com'];

/** Endings that no domain has. */
const MISTYPED_COM = /\.(con|cmo|ocm|vom|xom|cim|cpm|comm|coom)$/;

const swapsNeighbours = (typed: string, meant: string): boolean =>
  [...typed].some(
    (letter, at) =>
      typed.slice(0, at) +
        typed.charAt(at + 1) +
        letter +
        typed.slice(at + 2) ===
      meant,
  );

const isOneSlipFrom = (typed: string, meant: string): boolean =>
  distance(typed, meant) === 1 || swapsNeighbours(typed, meant);

/**
 * The address that was probably meant, if the domain is one slip from a big
 * mail provider or from one that this account has shared with.
 */
export const suggestAddress = (
  typed: string | undefined,
  knownAddresses: string[],
): string | undefined => {
  const [name, domain] = emailField.safeParse(typed).data?.split('@') ?? [];
  if (!domain || [...MAIL_PROVIDERS, ...LOOKALIKES].includes(domain)) {
    return undefined;
  }
  const repaired = domain.replace(MISTYPED_COM, '.com');
  const knownDomains = knownAddresses.map(known => known.replace(/.*@/, ''));
  // Providers come first: having once sent to gmial.com doesn't make it right.
  const candidates = knownDomains.includes(repaired)
    ? MAIL_PROVIDERS
    : [...MAIL_PROVIDERS, ...knownDomains.filter(each => each.length >= 9)];
  const meant = candidates.includes(repaired)
    ? repaired
    : (candidates.find(each => isOneSlipFrom(repaired, each)) ?? repaired);
  return meant === domain ? undefined : `${name}@${meant}`;
};
