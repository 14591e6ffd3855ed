import { randomBytes } from 'node:crypto';
import {
  buildDrug,
  buildFixtureSnapshot,
  buildSnapshot,
} from '../../../../test/factories/catalog.js';
import {
  addCustomDrugs,
  createCatalog,
  decodeSnapshot,
  encodeSnapshot,
  formatDrugName,
  getExpiryStatus,
} from '../index.js';

const catalog = createCatalog(buildFixtureSnapshot());

describe('createCatalog', () => {
  it.each(['getDrug', 'getIngredient', 'getClass', 'getSource', 'getModel'])(
    '%s returns null for an unknown id',
    (getterName) => {
      expect(catalog[getterName]('constructor')).toBeNull();
    },
  );

  it('has no model for another release', () => {
    expect(catalog.getModel('drug-a', 'extended')).toBeNull();
  });

  it('resolves a sourceRef to its source', () => {
    const { sourceRef } = catalog.getIngredient('drug-a');

    expect(catalog.getSource(sourceRef).title).toBe('FDA label: Fixture');
  });

  it('lists the tablets of a group by strength, before other releases and forms', () => {
    const drugs = [
      buildDrug({ id: 'liquid', strengthMg: 100, form: 'suspension' }),
      buildDrug({ id: 'extended', strengthMg: 100, release: 'extended' }),
      buildDrug({ id: 'strong', strengthMg: 1000 }),
      buildDrug({ id: 'weak', strengthMg: 200 }),
    ];

    const groupDrugs = createCatalog(buildSnapshot({ drugs })).getGroupDrugs('drug-a');

    expect(groupDrugs.map(({ id }) => id)).toEqual(['weak', 'strong', 'extended', 'liquid']);
  });
});

describe('addCustomDrugs', () => {
  const customDrug = { id: 'patient1_custom', name: 'Fish oil', form: 'capsule' };

  it('adds an unreviewed drug that is recorded by count', () => {
    expect(addCustomDrugs(catalog, [customDrug]).getDrug(customDrug.id)).toMatchObject({
      name: 'Fish oil',
      strengthMg: null,
      isReviewed: false,
    });
  });

  it('leaves the shared catalog unchanged', () => {
    addCustomDrugs(catalog, [customDrug]);

    expect(catalog.getDrug(customDrug.id)).toBeNull();
  });
});

describe('formatDrugName', () => {
  it.each([
    [{}, 'Drug A 400 mg'],
    [{ release: 'extended' }, 'Drug A ER 400 mg'],
    [{ strengthMg: null }, 'Drug A'],
  ])('names a drug with %j "%s"', (fields, name) => {
    expect(formatDrugName(buildDrug(fields))).toBe(name);
  });
});

describe('snapshot encoding', () => {
  const snapshot = { name: 'St John’s wort', padding: randomBytes(400_000).toString('base64') };
  const chunks = encodeSnapshot(snapshot);

  it('splits a large snapshot into chunks', () => {
    expect(chunks).toHaveLength(2);
  });

  it('decodes to the original', () => {
    expect(decodeSnapshot(chunks)).toEqual(snapshot);
  });

  it('throws when a chunk is missing', () => {
    expect(() => decodeSnapshot(chunks.slice(0, 1))).toThrow('unexpected EOF');
  });
});

describe('getExpiryStatus', () => {
  it.each([
    ['2028-12-30T12:00:00Z', 'valid', 61],
    ['2028-12-31T12:00:00Z', 'expiring', 60],
    ['2029-03-01T23:59:59Z', 'expiring', 0],
    ['2029-03-02T00:00:00Z', 'expired', -1],
  ])('at %s is %s with %d days remaining', (instant, status, remainingDays) => {
    const deviceInfo = { lastContentUpdate: '2027-03-01' };

    expect(getExpiryStatus({ deviceInfo, now: Date.parse(instant) })).toEqual({
      status,
      remainingDays,
      expiryDate: '2029-03-01',
    });
  });
});
