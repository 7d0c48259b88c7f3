const KEY = 'sessionVault.token';

export const readSessionToken = async (): Promise<string | null> =>
  localStorage.getItem(KEY);

export const storeSessionToken = async (token: string): Promise<void> =>
  localStorage.setItem(KEY, token);

export const clearSessionToken = async (): Promise<void> =>
  localStorage.removeItem(KEY);
