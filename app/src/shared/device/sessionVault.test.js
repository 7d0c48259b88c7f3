import AsyncStorage from '@react-native-async-storage/async-storage';
import { phone } from '../../../test/phone';
import {
  clearSessionToken,
  readSessionToken,
  storeSessionToken,
} from './sessionVault';

test('the token lives in the keychain of this device alone', async () => {
  expect(await readSessionToken()).toBeNull();
  await storeSessionToken('sample-token');

  expect(await readSessionToken()).toBe('sample-token');
  expect(phone.keychain.get('session').accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('sample-token');
});

test.each([
  ['signing out', clearSessionToken],
  ['a reinstall, which spares the keychain', () => AsyncStorage.clear()],
])('the token is gone after %s', async (_, end) => {
  await storeSessionToken('sample-token');
  await end();
  expect(await readSessionToken()).toBeNull();
  expect(phone.keychain.size).toBe(0);
});
