import type { Point } from '@drug-test-ordering/contract';
import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

// geo-tz would otherwise keep every border tile that it ever decodes.
setCache({ store: new LRUCache({ max: 64 }) });

/** The IANA zone's canonical name, or undefined on the open sea. */
export const timeZoneAt = ({ lat, lng }: Point): string | undefined =>
  find(lat, lng).find(zone => !zone.startsWith('Etc/'));
