import Toast from 'react-native-toast-message';

export const showToast = (
  message: string,
  type: 'success' | 'error' | 'info' = 'success',
): void => Toast.show({ type, text1: message });
