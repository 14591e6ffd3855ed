import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCatalog } from '@dosewave/domain';
import { buildFixtureSnapshot, LABEL_SET_ID } from '../../test/factories/catalog.js';
import { buildFigure, LABELS } from '../../test/factories/catalogFiles.js';
import { isFigurePrinted } from '../verify/isFigurePrinted.js';
import { measureAccuracy } from '../verify/measureAccuracy.js';
import { measureRecall } from '../verify/measureRecall.js';
import { verifyCitations } from '../verify/verifyCitations.js';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dosewave-verify-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeFiles(contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

function verifyHalfLife(halfLife) {
  const files = [{ filePath: 'examplin.json', labels: LABELS, halfLife }];
  return verifyCitations({ files, directories: [directory] });
}

describe('isFigurePrinted', () => {
  it.each([
    [3200, 'mg', 'at most 3,200 mg a day'],
    [[4, 6], 'h', 'every four to six hours'],
    [25.6, 'mcg/mL', 'a peak of 25.6 ± 4.1 µg/mL'],
    [3.45, 'mg/L', 'Cmax wynosi 3,45 mg/l'],
    [0.125, 'mcg/mL', 'Cmax 0,125 µg/ml'],
    [6.5, 'h', '半減期は6.5時間であった'],
    [95, 'h*ng/mL', 'AUC (ng•hr/mL) | 80 | 95 |'],
  ])('finds %j %s in "%s"', (amount, unit, text) => {
    expect(isFigurePrinted(buildFigure(amount, unit), text)).toBe(true);
  });

  it.each([
    [200, 'mg', 'at most 3200 mg a day'],
    [5, 'mg', 'a dose of 0.5 mg'],
    [50, 'mg', '2 mg of one and 50 mcg of the other'],
    [2, 'h', 'a half-life of 2 days and a peak after 6 hours'],
    [95, 'mcg/mL', 'Cmax (ng/mL) | 80 | 95 |'],
  ])('does not find %j %s in "%s"', (amount, unit, text) => {
    expect(isFigurePrinted(buildFigure(amount, unit), text)).toBe(false);
  });
});

describe('verifyCitations', () => {
  const TEXT = 'The half-life is 2 hours.';

  describe.each([
    [
      'openFDA',
      { 'a.json': JSON.stringify({ set_id: LABEL_SET_ID, dosage_and_administration: [TEXT] }) },
    ],
    [
      'SPL',
      {
        'a.xml': `<document><setId root="${LABEL_SET_ID}"/><section><code code="34068-7"/><text>${TEXT}</text></section></document>`,
      },
    ],
    [
      'Markdown',
      { 'a/label.json': JSON.stringify({ setid: LABEL_SET_ID }), 'a/34068-7-dosage.md': TEXT },
    ],
  ])('with a label in %s format', (format, contentsByPath) => {
    beforeEach(() => writeFiles(contentsByPath));

    it('accepts a figure that the section prints', () => {
      expect(verifyHalfLife(buildFigure(2, 'h'))).toMatchObject({
        errors: [],
        uncheckedCitations: [],
      });
    });

    it('reports a figure that the section lacks', () => {
      expect(verifyHalfLife(buildFigure(3, 'h')).errors).toEqual([
        'examplin.json halfLife: 3 h is not in main#dosage_and_administration',
      ]);
    });
  });

  it('reads another regulator’s label from the text file with its id', () => {
    writeFiles({ 'pl-rpl-1.txt': 'Okres półtrwania wynosi 2,5 godziny.' });
    const labels = { pl: { country: 'PL', documentId: 'RPL-1', title: 'Examplin' } };
    const halfLife = buildFigure(2.5, 'h', { source: 'pl#pharmacokinetics' });

    const result = verifyCitations({ files: [{ labels, halfLife }], directories: [directory] });

    expect(result).toMatchObject({ errors: [], uncheckedCitations: [] });
  });

  it('lists a source that the directory lacks, without an error', () => {
    expect(verifyHalfLife(buildFigure(2, 'h'))).toMatchObject({
      errors: [],
      uncheckedCitations: [{ sourceId: LABEL_SET_ID }],
    });
  });

  it.each([
    [2, 0],
    [7, 1],
  ])('looks for a half-life of %d h only in its own column of a table', (halfLifeH, errorCount) => {
    writeFiles({
      'publications/lombardo2018_iv_parameters.csv':
        'name,vdss_l_kg,terminal_half_life_h\nExamplin,7,2',
    });

    const { errors } = verifyHalfLife(
      buildFigure(halfLifeH, 'h', { source: 'lombardo2018#Examplin' }),
    );

    expect(errors).toHaveLength(errorCount);
  });
});

describe('measurements', () => {
  const catalog = createCatalog(buildFixtureSnapshot());

  it('compares the modelled peak with the median across studies', () => {
    writeFiles({
      'observed/observed_concentrations.csv': [
        'ingredient,study,dose_mg,weight_kg,concentration_mg_l,profile_id',
        'drug-a,First,400,70,1,1',
        'drug-a,Second,400,,2.995,2',
        'drug-a,Third,400,70,50,3',
      ].join('\n'),
    });

    expect(measureAccuracy({ catalog, directories: [directory] }).meanFoldError).toBeCloseTo(2, 2);
  });

  it('reports how far one observed study is from the others', () => {
    writeFiles({
      'observed/observed_concentrations.csv': [
        'ingredient,study,dose_mg,weight_kg,concentration_mg_l,profile_id',
        'drug-a,First,400,70,2,1',
        'drug-a,Second,200,70,3,2',
      ].join('\n'),
    });

    const { meanStudyDisagreement } = measureAccuracy({ catalog, directories: [directory] });

    expect(meanStudyDisagreement).toBeCloseTo(3);
  });

  it('counts an active critical pair with no rule as missed', () => {
    writeFiles({
      'publications/ndfrt2014_interactions.csv': [
        'severity,status,drug_a,drug_b',
        'Critical,Active,DRUG A,DRUG B HYDROCHLORIDE',
        'Critical,Active,DRUG A,DRUG D',
        'Critical,Inactive,DRUG B,DRUG D',
      ].join('\n'),
    });

    expect(measureRecall({ catalog, directories: [directory] })).toMatchObject([
      { name: 'NDF-RT Critical', recall: 0.5, isSufficient: false },
    ]);
  });
});
