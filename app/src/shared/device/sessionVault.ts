import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'session';

// The iOS keychain outlives an uninstall and app storage does not, so a token
// counts only while this mark stands beside it.
const STORED_BY_THIS_INSTALL = 'sessionVault.stored';

export const clearSessionToken = async (): Promise<void> => {
  await Promise.all([
    AsyncStorage.removeItem(STORED_BY_THIS_INSTALL),
    resetGenericPassword({ service }),
  ]);
};

export const readSessionToken = async (): Promise<string | null> => {
  if (!(await AsyncStorage.getItem(STORED_BY_THIS_INSTALL))) {
    await resetGenericPassword({ service });
    return null;
  }
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
};

export const storeSessionToken = async (token: string): Promise<void> => {
  const stored = await setGenericPassword(service, token, {
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  if (!stored) {
    throw new Error('The keychain refused the session.');
  }
  await AsyncStorage.setItem(STORED_BY_THIS_INSTALL, 'yes');
};
