import type { StateCode } from '@drug-test-ordering/contract';
import { readBirthDate } from './parser/birthDate';
import { cleanLines } from './parser/cleanLines';
import { isLicense } from './parser/isLicense';
import { readName } from './parser/name';
import { readNumber } from './parser/number';
import { familyInitialIn } from './parser/numberFormats';
import { readState } from './parser/state';

export type LicenseFields = {
  fullName: string | null;
  dateOfBirth: string | null;
  licenseState: StateCode | null;
  licenseNumber: string | null;
};

/**
 * Reads the front of a US driver license from recognised lines in reading
 * order. A blank is better than a wrong value, so a field in doubt is null.
 */
export const parseLicenseText = (lines: string[]): LicenseFields => {
  const cleaned = cleanLines(lines);
  const card = isLicense(cleaned) ? cleaned : [];
  const licenseState = readState(card);
  const dateOfBirth = readBirthDate(card);
  const licenseNumber = readNumber(card, licenseState, dateOfBirth);
  const fullName = readName(card, {
    state: licenseState,
    familyInitial: familyInitialIn(licenseNumber, licenseState),
  });
  return { fullName, dateOfBirth, licenseState, licenseNumber };
};
