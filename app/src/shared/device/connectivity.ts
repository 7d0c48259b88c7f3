import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the state now and at each change. Not knowing counts as online. */
export const watchConnectivity = (
  listener: (online: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
