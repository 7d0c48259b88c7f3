import { mkdirSync, writeFileSync } from 'node:fs';
import { LICENSE_PHOTO_FOLDER } from '../src/features/licenseScan/sweepLicensePhotos';
import {
  field,
  launch,
  launchAs,
  press,
  sees,
  until,
  withProduct,
} from './drive';
import { phone } from './phone';
import { SAMPLE_LICENSE } from './sampleLicense';

const product = withProduct();
const valueIn = async label => (await field(label)).props.value;

test('check 5: a scan prefills the four fields and no image file remains', async () => {
  phone.camera.sees(SAMPLE_LICENSE, { tiltDegrees: 5 });
  await launchAs(await product.signIn());
  await sees('No orders yet');
  await press('New order');
  await press(/Pre-employment/, 'radio');
  await press('Continue');
  await press('Scan license');
  await press('Take the photo');

  await sees('Check fields.');
  expect(await valueIn('Full name')).toMatch(/^Jordan Lee Sample$/i);
  expect(await valueIn('Date of birth')).toBe('03/07/1985');
  expect(await valueIn('License state')).toBe('IL');
  expect(await valueIn('License number')).toBe('S12345678901');
  expect(phone.files()).toEqual([]);
  expect(phone.crashes).toEqual([]);
});

test('launching deletes a photo that a crash left', async () => {
  mkdirSync(LICENSE_PHOTO_FOLDER);
  writeFileSync(`${LICENSE_PHOTO_FOLDER}/left.jpg`, 'photo');
  launch();
  await sees('Send code');
  await until(() => expect(phone.files()).toEqual([]));
});
