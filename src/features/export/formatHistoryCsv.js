import {
  getDrugName,
  getLocalDate,
  getLocalTime,
  getUnitCount,
  getUnitName,
} from '@dosewave/domain';
import Papa from 'papaparse';

const COLUMNS = [
  'Date',
  'Time',
  'Time zone',
  'Entry',
  'Name',
  'Dose (mg)',
  'Quantity',
  'Unit',
  'Planned for',
  'UTC',
];

const ENTRIES_BY_STATUS = { taken: 'Dose taken', skipped: 'Dose skipped' };

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const roundNumber = (value) => Number(value.toFixed(6));

function getAmountCells(intake, drug) {
  if (drug === null) return { 'Dose (mg)': intake.doseMg, Quantity: intake.unitCount };
  // A combination's doseMg describes only one of its ingredients.
  const hasMass = intake.doseMg !== null && drug.ingredients.length <= 1;
  return {
    'Dose (mg)': hasMass ? roundNumber(intake.doseMg) : null,
    Quantity: roundNumber(getUnitCount(drug, intake) * (drug.unitVolumeMl ?? 1)),
    Unit: drug.unitVolumeMl ? 'mL' : getUnitName({ drug, unitCount: 1 }),
  };
}

function createRow(record, { catalog, timeZone }) {
  const { at, plannedAt } = record;
  const timeCells = {
    Date: getLocalDate(at, timeZone),
    Time: getLocalTime(at, timeZone),
    'Time zone': timeZone,
    UTC: new Date(at).toISOString(),
  };
  if (record.term) return { ...timeCells, Entry: 'Symptom', Name: record.term };

  return {
    ...timeCells,
    ...getAmountCells(record, catalog.getDrug(record.drugId)),
    Entry: ENTRIES_BY_STATUS[record.status],
    Name: getDrugName(catalog, record.drugId),
    'Planned for':
      plannedAt && `${getLocalDate(plannedAt, timeZone)} ${getLocalTime(plannedAt, timeZone)}`,
  };
}

/** Formats intakes and symptoms as CSV. Text that a spreadsheet would run gets an apostrophe. */
export function formatHistoryCsv({ records, ...context }) {
  const data = records.map((record) => createRow(record, context));
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_PATTERN })
  );
}
