import { createCatalog, evaluateDose, HOUR_MS } from '@dosewave/domain';
import {
  buildLabelRecord,
  buildProductRecord,
  createSetId,
} from '../../../../test/factories/labelImport.js';
import { getRealSnapshot } from '../../../../test/factories/realCatalog.js';
import { buildIntake, buildProfile } from '../../../../test/factories/records.js';
import { NOW } from '../../../../test/factories/simulation.js';
import { parseLabel } from '../parseLabel.js';
import { createDrugBuilder } from '../products/createDrugBuilder.js';
import { findDuplicate } from '../products/findDuplicate.js';
import { getLabelSkipReason, selectNewDrugs } from '../products/selectNewDrugs.js';

const catalog = createCatalog(getRealSnapshot());
const buildResult = createDrugBuilder(catalog);

function importDrug(strengths, fields) {
  return buildResult(createSetId(), buildProductRecord({ strengths, ...fields })).drug;
}

function getAmountsMg({ ingredients }) {
  return Object.fromEntries(ingredients.map((entry) => [entry.ingredientId, entry.amountMg]));
}

describe('ingredients', () => {
  it.each([
    ['an alias', { PARACETAMOL: '250 mg/1' }, { acetaminophen: 250 }],
    ['a hydrated salt', { 'ATORVASTATIN CALCIUM TRIHYDRATE': '30 mg/1' }, { atorvastatin: 30 }],
    ['an unlisted salt in full', { 'BUPROPION HYDROBROMIDE': '174 mg/1' }, { bupropion: 174 }],
    ['a curated salt strength as its base', { 'NAPROXEN SODIUM': '220 mg/1' }, { naproxen: 200 }],
    ['another salt strength in full', { 'NAPROXEN SODIUM': '375 mg/1' }, { naproxen: 375 }],
    ['grams', { SUCRALFATE: '.5 g/1' }, { sucralfate: 500 }],
    ['micrograms', { 'LEVOTHYROXINE SODIUM': '13 ug/1' }, { levothyroxine: 0.013 }],
    [
      'two salts of one ingredient as their sum',
      { CIPROFLOXACIN: '212.6 mg/1', 'CIPROFLOXACIN HYDROCHLORIDE': '287.5 mg/1' },
      { ciprofloxacin: 500 },
    ],
    [
      'a mixture that has an alias',
      { 'AMPHETAMINE SULFATE': '5 mg/1', 'DEXTROAMPHETAMINE SACCHARATE': '5 mg/1' },
      { amphetamine: 10 },
    ],
  ])('counts %s', (_, strengths, expectedAmountsMg) => {
    expect(getAmountsMg(importDrug(strengths))).toEqual(expectedAmountsMg);
  });

  it.each([
    ['POTASSIUM CITRATE', 'potassium-citrate'],
    ['CALCIUM', 'calcium'],
    ['GABAPENTIN ENACARBIL', 'gabapentin-enacarbil'],
    ['ISOSORBIDE MONONITRATE', 'isosorbide-mononitrate'],
    ['LEVOMILNACIPRAN HYDROCHLORIDE', 'levomilnacipran'],
  ])('does not map %s to an ingredient with a similar name', (name, expectedId) => {
    expect(getAmountsMg(importDrug({ [name]: '20 mg/1' }))).toEqual({ [expectedId]: 20 });
  });

  it('keeps an unknown ingredient in the name, id and group of a combination', () => {
    const drug = importDrug({
      'METFORMIN HYDROCHLORIDE': '500 mg/1',
      'EXAMPLINE SULFATE': '5 mg/1',
    });

    expect(drug).toMatchObject({
      id: 'exampline-metformin-5-500mg-tablet',
      groupId: 'exampline-metformin',
      name: 'Exampline + metformin',
      ingredients: [{ name: 'Exampline' }, { ingredientId: 'metformin' }],
    });
  });

  it('orders a new combination as its generic name does', () => {
    const strengths = { ACETAMINOPHEN: '325 mg/1', EXAMPLINE: '5 mg/1' };

    expect(importDrug(strengths, { generic_name: 'exampline and acetaminophen' })).toMatchObject({
      id: 'exampline-acetaminophen-5-325mg-tablet',
      strengthMg: 5,
    });
  });

  it('orders a combination as its curated group does', () => {
    const drug = importDrug({ ACETAMINOPHEN: '400 mg/1', 'HYDROCODONE BITARTRATE': '5 mg/1' });

    expect(drug).toMatchObject({ id: 'hydrocodone-acetaminophen-5-400mg-tablet', strengthMg: 5 });
  });
});

describe('product details', () => {
  it.each([
    ['TABLET, FILM COATED, EXTENDED RELEASE', '10 mg/1', 'drug-x-10mg-extended-tablet'],
    ['CAPSULE, DELAYED RELEASE', '50 ug/1', 'drug-x-50mcg-delayed-capsule'],
    ['POWDER, FOR SUSPENSION', '125 mg/5mL', 'drug-x-125mg-5ml-suspension'],
    ['POWDER, FOR SUSPENSION', '1 g/1', 'drug-x-1000mg-packet'],
    ['LIQUID', '2 mg/mL', 'drug-x-2mg-ml-solution'],
  ])('reads %s of %s', (dosageForm, strength, expectedId) => {
    expect(importDrug({ 'DRUG X': strength }, { dosage_form: dosageForm }).id).toBe(expectedId);
  });

  it.each([
    ['EXAMPLA XR', ['Exampla XR']],
    ['Drug X hydrochloride', []],
  ])('reads the brand name %s as %j', (brandName, expectedNames) => {
    expect(importDrug(undefined, { brand_name: brandName }).brandNames).toEqual(expectedNames);
  });
});

describe('skip reasons', () => {
  it.each([
    [{ effective_time: '20270231' }, 'invalidRecord'],
    [{ set_id: 'a/b' }, 'invalidRecord'],
    [{ openfda: { route: undefined } }, 'noProductData'],
    [{ openfda: { product_type: ['VACCINE'] } }, 'notHumanDrug'],
    [{ openfda: { route: ['TOPICAL'] } }, 'notOral'],
    [{ openfda: { is_original_packager: undefined } }, 'repackager'],
  ])('skips a label with %j as %s', (fields, skipReason) => {
    expect(getLabelSkipReason(parseLabel(buildLabelRecord(fields)))).toBe(skipReason);
  });

  it.each([
    [{ dosage_form: null }, 'invalidRecord'],
    [{ marketing_category: 'UNAPPROVED HOMEOPATHIC' }, 'homeopathic'],
    [{ dosage_form: 'KIT' }, 'unsupportedForm'],
    [{ route: ['ORAL', 'RESPIRATORY (INHALATION)'] }, 'notOral'],
    [{ strengths: {} }, 'unsupportedStrength'],
    [{ strengths: { A: '0 mg/1' } }, 'unsupportedStrength'],
    [{ strengths: { A: '325 g/1' } }, 'unsupportedStrength'],
    [{ strengths: { A: '10 mg/5mL' } }, 'unsupportedStrength'],
    [{ strengths: { A: '10 mg/1', B: '10 meq/1' } }, 'unsupportedStrength'],
    [{ dosage_form: 'SYRUP', strengths: { A: '1 mg/mL', B: '1 mg/5mL' } }, 'unsupportedStrength'],
    [
      { strengths: { A: '1 mg/1', B: '1 mg/1', C: '1 mg/1', D: '1 mg/1', E: '1 mg/1' } },
      'tooManyIngredients',
    ],
  ])('skips a product with %j as %s', (fields, skipReason) => {
    expect(buildResult(createSetId(), buildProductRecord(fields))).toEqual({ skipReason });
  });
});

describe('duplicates', () => {
  it.each([
    ['TABLET', { 'METFORMIN HYDROCHLORIDE': '500 mg/1' }, 'metformin-500mg-tablet'],
    ['LIQUID', { IBUPROFEN: '200 mg/10mL' }, 'ibuprofen-100mg-5ml-suspension'],
    ['TABLET', { 'ZOLPIDEM TARTRATE': '12.5 mg/1' }, 'zolpidem-12.5mg-extended-tablet'],
    ['CAPSULE', { 'OMEPRAZOLE MAGNESIUM': '20.6 mg/1' }, 'omeprazole-20mg-delayed-capsule'],
  ])('recognises a %s of %j as %s', (dosageForm, strengths, expectedId) => {
    const drug = importDrug(strengths, { dosage_form: dosageForm });

    expect(findDuplicate(catalog.getGroupDrugs(drug.groupId), drug).id).toBe(expectedId);
  });

  it('recognises a combination that another label prints in another order', () => {
    const [firstDrug, secondDrug] = ['drug x and drug y', 'drug y and drug x'].map((name) =>
      importDrug({ 'DRUG X': '5 mg/1', 'DRUG Y': '10 mg/1' }, { generic_name: name }),
    );

    expect(findDuplicate([firstDrug], secondDrug)).toBe(firstDrug);
  });

  it('treats an extended release of an immediate-release strength as new', () => {
    const drug = importDrug({ IBUPROFEN: '800 mg/1' }, { dosage_form: 'TABLET, EXTENDED RELEASE' });

    expect(findDuplicate(catalog.getGroupDrugs('ibuprofen'), drug)).toBeUndefined();
  });

  it.each([
    { isImported: true, expectedDrugs: [{ brandNames: ['Exampla'] }] },
    { isImported: false, expectedDrugs: [] },
  ])(
    'adds a brand name only to an imported drug ($isImported)',
    ({ isImported, expectedDrugs }) => {
      const { changedDrugs } = selectNewDrugs({
        candidates: [{ drugs: [importDrug(undefined, { brand_name: 'Exampla' })] }],
        listedDrugs: [{ ...importDrug(), isImported }],
      });

      expect(changedDrugs).toMatchObject(expectedDrugs);
    },
  );
});

describe('verdicts', () => {
  function evaluateWithImport(drug, { dose, takenDoses = [] }) {
    return evaluateDose({
      catalog: createCatalog({ ...getRealSnapshot(), drugs: [...catalog.drugs, drug] }),
      profile: buildProfile(),
      intakes: takenDoses.map((takenDose) => buildIntake({ ...takenDose, at: NOW - 8 * HOUR_MS })),
      plans: [],
      dose: { ...dose, at: NOW },
      now: NOW,
    });
  }

  it.each(['ACETAMINOPHEN', 'DRUG X'])('gives caution for an imported product of %s', (name) => {
    const drug = importDrug({ [name]: '250 mg/1' });

    const { verdict } = evaluateWithImport(drug, { dose: { drugId: drug.id, doseMg: 250 } });

    expect(verdict).toBe('caution');
  });

  it('counts an imported combination in the daily total of a curated drug', () => {
    const drug = importDrug({ ACETAMINOPHEN: '600 mg/1', 'DRUG X': '10 mg/1' });

    const { findings } = evaluateWithImport(drug, {
      takenDoses: [{ drugId: drug.id, doseMg: 3600 }],
      dose: { drugId: 'acetaminophen-500mg-tablet', doseMg: 500 },
    });

    expect(findings[0]).toMatchObject({ kind: 'overdose', severity: 'danger', totalMg: 4100 });
  });

  it('finds the interactions of a known ingredient in an imported combination', () => {
    const drug = importDrug({ 'DRUG X': '10 mg/1', 'PHENELZINE SULFATE': '15 mg/1' });

    const { findings } = evaluateWithImport(drug, {
      takenDoses: [{ drugId: drug.id, doseMg: 10 }],
      dose: { drugId: 'sertraline-50mg-tablet', doseMg: 50 },
    });

    expect(findings[0]).toMatchObject({ kind: 'interaction', severity: 'danger' });
  });
});
