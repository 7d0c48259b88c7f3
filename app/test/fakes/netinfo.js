import { phone } from '../phone';

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    // With its ping turned off, the library calls the internet unreachable.
    const report = () =>
      listener({ isConnected: phone.isOnline, isInternetReachable: false });
    phone.connectionListeners.add(report);
    report();
    return () => phone.connectionListeners.delete(report);
  },
};
