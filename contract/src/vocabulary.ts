export const MODES = [
  'trucking',
  'aviation',
  'railroad',
  'transit',
  'pipeline',
  'maritime',
] as const;
export type Mode = (typeof MODES)[number];

export const TEST_KINDS = ['drug', 'breath_alcohol'] as const;
export type TestKind = (typeof TEST_KINDS)[number];

export const REASONS = [
  'pre_employment',
  'random',
  'reasonable_suspicion',
  'post_accident',
  'return_to_duty',
  'follow_up',
  'periodic',
] as const;
export type Reason = (typeof REASONS)[number];

export const SUBJECTS = ['self', 'employee'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** The stages of an order, in the only direction it can move. */
export const STAGES = [
  'ordered',
  'passport_ready',
  'collected',
  'at_lab',
  'result_ready',
] as const;

export const ORDER_STATUSES = [...STAGES, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OUTCOMES = [
  'negative',
  'positive',
  'refused',
  'cancelled',
  'other',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SERVICES = [...TEST_KINDS, 'observed'] as const;
export type Service = (typeof SERVICES)[number];

export const RELEASE_BASES = [
  'employee',
  'employer_representative',
  'sap',
  'mro',
  'agency',
  'written_consent',
] as const;
export type ReleaseBasis = (typeof RELEASE_BASES)[number];
