/** The lines of a made-up license, for `phone.camera.sees`. */
export const SAMPLE_LICENSE = [
  'ILLINOIS',
  'DRIVER LICENSE',
  '4d DLN S12345678901',
  '3 DOB 03/07/1985',
  '1 SAMPLE',
  '2 JORDAN LEE',
  '8 100 MAIN ST',
  'CHICAGO, IL 60601',
];
