import { phone } from '../phone';

export const ACCESSIBLE = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};

export const setGenericPassword = async (username, password, options) => {
  phone.keychain.set(options.service, { username, password, ...options });
  return { service: options.service, storage: 'keychain' };
};

export const getGenericPassword = async ({ service }) =>
  phone.keychain.get(service) ?? false;

export const resetGenericPassword = async ({ service }) => {
  phone.keychain.delete(service);
  return true;
};
