import { Linking, Platform } from 'react-native';
import { phone } from '../../../test/phone';
import { dialPhone, openDirections } from './externalApps';

const site = { address: '1 A&B St #2, Gary, IN', lat: 41.6, lng: -87.3 };
const ADDRESS = '1%20A%26B%20St%20%232%2C%20Gary%2C%20IN';

test.each([
  ['ios', site, `https://maps.apple.com/?daddr=${ADDRESS}`],
  ['android', site, `geo:0,0?q=${ADDRESS}`],
  ['android', { ...site, sample: true }, 'geo:0,0?q=41.6%2C-87.3'],
])('directions on %s', async (system, destination, url) => {
  const replaced = jest.replaceProperty(Platform, 'OS', system);
  await openDirections(destination);
  replaced.restore();
  expect(phone.openedUrls).toEqual([url]);
});

test.each([
  ['(312) 555-0100', 'tel:3125550100'],
  ['+1 312.555.0100', 'tel:+13125550100'],
  ['312-555-0100 x12', 'tel:3125550100,12'],
  ['312-555-0100, Ext. 12', 'tel:3125550100,12'],
  ['312-555-0100 #4', 'tel:3125550100,4'],
])('dials %s', async (number, url) => {
  await dialPhone(number);
  expect(phone.openedUrls).toEqual([url]);
});

test('fails when no app can dial', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  await expect(dialPhone('3125550100')).rejects.toThrow('No app');
});
