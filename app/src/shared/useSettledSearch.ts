import { useSettledValue } from './useSettledValue';

const TYPING_PAUSE_MS = 250;

/** The text to ask the server for, once typing pauses. */
export const useSettledSearch = (typed: string): string =>
  useSettledValue(typed.trim(), TYPING_PAUSE_MS);
