import type { Profile } from '@drug-test-ordering/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getJson, http } from '../api/http';
import { endSession } from '../session/sessionStore';

export const useProfile = () =>
  useQuery({
    queryKey: ['profile'],
    queryFn: () => getJson<Profile>('/me'),
    enabled: useIsFocused(),
  });

export const deleteAccount = async (): Promise<void> => {
  await http.delete('/me');
  await endSession();
};
