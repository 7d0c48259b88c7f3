import './i18n';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSessionToken } from '../features/session/sessionStore';
import { ToastHost } from '../shared/ui/ToastHost';
import { CrashBoundary } from './CrashBoundary';
import { SessionRoot } from './SessionRoot';
import { useLaunch } from './useLaunch';

export const App = () => {
  const isLaunched = useLaunch();
  const token = useSessionToken();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={token ? 'dark-content' : 'light-content'} />
          <CrashBoundary>
            {isLaunched && <SessionRoot key={token} token={token} />}
          </CrashBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
