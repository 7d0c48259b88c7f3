import {
  STATE_CODES,
  parseCalendarDate,
  type StateCode,
} from '@drug-test-ordering/contract';

export type LicenseFields = {
  fullName: string | null;
  dateOfBirth: string | null;
  licenseState: StateCode | null;
  licenseNumber: string | null;
};

/** Reads the labelled fields of a US driver license; null for what is unsure. */
export const parseLicenseText = (lines: string[]): LicenseFields => {
  const text = lines.join('\n').slice(0, 4000).toUpperCase();
  const read = (pattern: RegExp): string | undefined =>
    text.includes('LICENSE') ? pattern.exec(text)?.[1] : undefined;
  const family = read(/^(?:1\.?|LN) ?([A-Z][A-Z' -]+)$/m);
  const given = read(/^(?:2\.?|FN) ?([A-Z][A-Z' -]+)$/m);
  const state = read(/\b([A-Z]{2}) \d{5}\b/);
  return {
    fullName: family && given ? `${given} ${family}` : null,
    dateOfBirth: parseCalendarDate(read(/D[O0]B:? ?([\d/-]{10})/) ?? ''),
    licenseState: STATE_CODES.find(code => code === state) ?? null,
    licenseNumber: read(/\bDLN?:? ([A-Z]{0,3}\d{6,14})\b/) ?? null,
  };
};
