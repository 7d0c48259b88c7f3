import { phone } from '../../../test/phone';
import { locateDevice } from './location';

const point = { lat: 41.88, lng: -87.63 };

test.each([
  [point, { status: 'found', point }],
  ['denied', { status: 'denied' }],
  ['unavailable', { status: 'unavailable' }],
  ['timeout', { status: 'unavailable' }],
])('a location of %j gives %j', async (location, expected) => {
  phone.location = location;
  expect(await locateDevice()).toEqual(expected);
});
