import NetInfo from '@react-native-community/netinfo';
import { phone } from '../../../test/phone';
import { watchConnectivity } from './connectivity';

test('reports the state and each change until stopped', () => {
  const seen = [];
  const stop = watchConnectivity(online => seen.push(online));
  phone.setOnline(false);
  phone.setOnline(true);
  stop();
  phone.setOnline(false);
  expect(seen).toEqual([true, false, true]);
});

test('pings no outside address', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];
  expect(reachabilityShouldRun()).toBe(false);
});
