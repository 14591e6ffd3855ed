import { Buffer } from 'node:buffer';

import { getRealSnapshot } from '../../../test/factories/realCatalog.js';
import { packSnapshot, unpackSnapshot } from '../snapshotColumns.js';

const deviceInfo = { version: '1' };

it('restores the catalog that ships', () => {
  const snapshot = getRealSnapshot();

  expect(unpackSnapshot(packSnapshot(snapshot))).toEqual(snapshot);
});

it('keeps each stored value under 1 MB', () => {
  const byteCounts = packSnapshot(getRealSnapshot()).map((chunk) => Buffer.byteLength(chunk));

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('distinguishes an absent field, null, zero and a string of the same digits', () => {
  const interactions = [{}, { minGapH: null }, { minGapH: 0 }, { minGapH: '0' }];

  const snapshot = unpackSnapshot(packSnapshot({ deviceInfo, interactions }));

  expect(snapshot.interactions).toStrictEqual(interactions);
});

it.each(['', 'x'])(
  'keeps a surrogate pair that spans two chunks, after the prefix %p',
  (prefix) => {
    const snapshot = { deviceInfo, drugs: [{ name: prefix + '𝛼'.repeat(300_000) }] };

    const storedChunks = packSnapshot(snapshot).map((chunk) => Buffer.from(chunk).toString());

    expect(unpackSnapshot(storedChunks)).toEqual(snapshot);
  },
);
