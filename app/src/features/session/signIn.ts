import { LIMITS } from '@drug-test-ordering/contract';
import { ApiFailure } from '../../shared/ApiFailure';
import { http } from '../api/http';
import { beginSession, endSession } from './sessionStore';

/** Resolves to the seconds until another code may be asked for. */
export const requestCode = async (email: string): Promise<number> => {
  try {
    await http.post('/auth/code', { email });
    return LIMITS.codeResendSeconds;
  } catch (error) {
    const wait = error instanceof ApiFailure && error.retryAfterSeconds;
    // A code went out within the last minute, and it still works.
    if (wait && wait <= LIMITS.codeResendSeconds) {
      return wait;
    }
    throw error;
  }
};

export const signIn = async (email: string, code: string): Promise<void> => {
  const { data } = await http.post<{ token: string }>('/auth/verify', {
    email,
    code,
  });
  await beginSession(data.token);
};

/** The phone forgets the account at once, whether or not the server can be told. */
export const signOut = (): Promise<void> => {
  http.post('/auth/sign-out', {}).catch(() => {});
  return endSession();
};
