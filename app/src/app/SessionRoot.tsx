import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createQueryClient } from '../features/api/createQueryClient';
import { offlineCacheOptions } from '../features/api/offlineCache';
import { theme } from '../shared/theme';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: theme.colors.page,
    card: theme.colors.card,
    border: theme.colors.field,
  },
};

type SessionRootProps = { token: string | null };

/** Mounted afresh for each session, so that no screen or cached reply outlives one. */
export const SessionRoot = ({ token }: SessionRootProps) => {
  const [client] = useState(() => createQueryClient(token));
  const [offlineCache] = useState(() => token && offlineCacheOptions(token));
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {offlineCache ? (
        <PersistQueryClientProvider
          client={client}
          persistOptions={offlineCache}
        >
          <MainNavigator />
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={client}>
          <SignInNavigator />
        </QueryClientProvider>
      )}
    </NavigationContainer>
  );
};
