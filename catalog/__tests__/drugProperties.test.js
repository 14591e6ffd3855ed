import { createCatalog } from '@dosewave/domain';
import { getRealSnapshot } from '../../test/factories/realCatalog.js';
import { readCatalogFiles } from '../build/readCatalogFiles.js';
import { findImplausibleWindows, findIneffectiveRegimens } from '../check/curveProperties.js';
import { createReferencePatient, simulateRegimen } from '../check/referencePatient.js';
import {
  findFalseOverdoses,
  findUndetectedTenfoldDoses,
  findUnenforcedMaximums,
} from '../check/safetyProperties.js';

const catalog = createCatalog(getRealSnapshot());
const { ingredientFiles, combinationFiles } = readCatalogFiles();

function listViolations(findViolations) {
  return [...ingredientFiles, ...combinationFiles].flatMap((file) =>
    findViolations(catalog, file).map((message) => `${file.id}: ${message}`),
  );
}

describe('every drug', () => {
  it('has no labelled regimen that is an overdose at 70 kg, at 45 kg or at its clearance', () => {
    expect(listViolations(findFalseOverdoses)).toEqual([]);
  });

  it('is never ok at ten times its highest dose', () => {
    expect(listViolations(findUndetectedTenfoldDoses)).toEqual([]);
  });

  it('is danger in one dose over a stated maximum', () => {
    expect(listViolations(findUnenforcedMaximums)).toEqual([]);
  });

  it('reaches the mec with its usual regimen', () => {
    expect(listViolations(findIneffectiveRegimens)).toEqual([]);
  });

  it('has a window within 2-fold of its labelled duration at its lowest and usual doses', () => {
    expect(listViolations(findImplausibleWindows)).toEqual([]);
  });
});

describe('digoxin', () => {
  const WEIGHTS_KG = [40, 50, 60, 70, 80, 90, 100];

  // Daily doses (mcg) from the label's table of maintenance doses by clearance and weight.
  it.each([
    [10, [62.5, 125, 125, 187.5, 187.5, 187.5, 250]],
    [20, [125, 125, 125, 187.5, 187.5, 250, 250]],
    [40, [125, 187.5, 187.5, 250, 250, 312.5, 312.5]],
    [70, [187.5, 187.5, 250, 250, 312.5, 375, 375]],
    [100, [187.5, 250, 312.5, 312.5, 375, 437.5, 500]],
  ])('is not toxic at any labelled dose for a clearance of %d mL/min', (crClMlMin, dosesMcg) => {
    const drug = catalog.getDrug('digoxin-125mcg-tablet');

    const toxicWeightsKg = WEIGHTS_KG.filter((weightKg, index) => {
      const patient = createReferencePatient(catalog, { weightKg, crClMlMin });
      const regimen = { drug, doseMg: dosesMcg[index] / 1000, intervalH: 24 };
      return simulateRegimen(patient, regimen).verdict === 'danger';
    });

    expect(toxicWeightsKg).toEqual([]);
  });

  it('keeps its toxic level of 2 ng/mL', () => {
    expect(catalog.getModel('digoxin', 'immediate').mtcMgL).toBe(0.002);
  });
});
