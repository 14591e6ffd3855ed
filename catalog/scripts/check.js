import { createCatalog } from '@dosewave/domain';
import { buildCatalog } from '../build/buildCatalog.js';
import { readCatalogFiles } from '../build/readCatalogFiles.js';
import { crossValidatePeaks, crossValidateVolumes } from '../check/crossValidateVolumes.js';
import { findImplausibleWindows, findIneffectiveRegimens } from '../check/curveProperties.js';
import { findModelWarnings } from '../check/findModelWarnings.js';
import {
  findFalseOverdoses,
  findUndetectedTenfoldDoses,
  findUnenforcedMaximums,
} from '../check/safetyProperties.js';

const PROPERTY_CHECKS = [
  findFalseOverdoses,
  findUndetectedTenfoldDoses,
  findUnenforcedMaximums,
  findIneffectiveRegimens,
  findImplausibleWindows,
];

function printCrossValidation(predictor, result) {
  console.log(
    `Peaks predicted from ${predictor}: ` +
      `${result.withinTwofoldCount} of ${result.ingredientCount} within 2-fold, ` +
      `geometric mean fold error ${result.meanFoldError.toFixed(2)}.`,
  );
}

const ids = process.argv.slice(2);
const files = readCatalogFiles();
const { snapshot, errors: buildErrors } = buildCatalog(files);
const catalog = createCatalog(snapshot);

const isSelected = (text) => ids.length === 0 || ids.some((id) => text.includes(`/${id}.json`));
const selectedFiles = [...files.ingredientFiles, ...files.combinationFiles].filter((file) =>
  isSelected(file.filePath),
);
const runCheck = (check) =>
  selectedFiles.flatMap((file) => check(catalog, file).map((message) => `${file.id}: ${message}`));

const errors = [...buildErrors.filter(isSelected), ...PROPERTY_CHECKS.flatMap(runCheck)];
runCheck(findModelWarnings).forEach((message) => console.log(`warning ${message}`));
errors.forEach((message) => console.log(`error ${message}`));
if (ids.length === 0 && buildErrors.length === 0) {
  printCrossValidation('the other studies', crossValidatePeaks(files.ingredientFiles));
  for (const estimateName of ['exposure', 'stated']) {
    const result = crossValidateVolumes(files.ingredientFiles, estimateName);
    printCrossValidation(`the ${estimateName} volume times ${result.factor.toFixed(2)}`, result);
  }
}
console.log(`Checked ${selectedFiles.length} files: ${errors.length} errors.`);
process.exitCode = errors.length === 0 ? 0 : 1;
