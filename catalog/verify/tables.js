import { readCsv } from './readCsv.js';

/**
 * The published tables by source id. `getCells` maps each figure that a row can give, by its
 * field name in an ingredient file, to the cell's text and unit.
 */
const TABLES = {
  schulz2020: {
    fileName: 'schulz2020_concentrations.csv',
    getRowName: (row) => row.substance,
    getCells: (row) => ({
      therapeuticLevel: [row.therapeutic_printed, 'mg/L'],
      toxicLevel: [row.toxic_printed, 'mg/L'],
      halfLife: [row.half_life_printed, row.half_life_unit.replace(/s$/, '')],
    }),
  },
  edrug3d: {
    fileName: 'edrug3d_parameters.csv',
    getRowName: (row) => row.name,
    getCells: (row) => ({
      volume: [row.vd_l, 'L'],
      halfLife: [row.half_life_h, 'h'],
      bioavailability: [row.bioavailability_percent, '%'],
      timeToPeak: [row.tmax_h, 'h'],
    }),
  },
  lombardo2018: {
    fileName: 'lombardo2018_iv_parameters.csv',
    getRowName: (row) => row.name,
    getCells: (row) => ({
      volume: [row.vdss_l_kg, 'L/kg'],
      halfLife: [row.terminal_half_life_h, 'h'],
      molecularWeight: [row.molecular_weight_g_mol, 'g/mol'],
    }),
  },
  varma2010: {
    fileName: 'varma2010_bioavailability.csv',
    getRowName: (row) => row.name,
    getCells: (row) => ({
      volume: [row.vdss_l_kg, 'L/kg'],
      bioavailability: [row.bioavailability_fraction, 'fraction'],
      renalExcretion: [
        (row.renal_clearance_ml_min_kg / row.total_clearance_ml_min_kg).toFixed(2),
        'fraction',
      ],
    }),
  },
  fdacyp: { fileName: 'fda_cyp_transporter_roles.csv', getRowName: (row) => row.substance },
  ndfrt2014: { fileName: 'ndfrt2014_interactions.csv', getRowName: (row) => row.name },
  ansm2023: {
    fileName: 'ansm2023_interactions.csv',
    getRowName: (row) => `${row.heading_fr} + ${row.partner_fr}`,
  },
};

/**
 * Returns a Map from the id of each table found in `directories` to its `[{ name, cells, text }]`.
 * `text` holds the row's footnotes, which only Schulz's table has.
 */
export function readTables(directories) {
  const footnotes = readCsv(directories, 'publications/schulz2020_annotations.csv') ?? [];
  const footnotesById = new Map(footnotes.map(({ id, text }) => [id, text]));
  const getFootnoteText = (row) =>
    (row.annotation_ids?.match(/\d+/g) ?? []).map((id) => footnotesById.get(id)).join(' ');

  const entries = Object.entries(TABLES).map(([id, { fileName, getRowName, getCells }]) => [
    id,
    readCsv(directories, `publications/${fileName}`)?.map((row) => ({
      name: getRowName(row),
      cells: getCells?.(row) ?? {},
      text: getFootnoteText(row),
    })),
  ]);
  return new Map(entries.filter(([, rows]) => rows));
}

/** Tests whether the row's cell for `fieldName` holds each number of `figure`, in its unit. */
export function isFigureInRow({ figure, fieldName, row }) {
  const [text, unit] = row.cells[fieldName];
  const numbers = (text.replace(/\^\{.*?\}/g, ' ').match(/\d*\.?\d+/g) ?? []).map(Number);
  const values = [figure.value ?? figure.low, figure.value ?? figure.high];
  return unit === figure.unit && values.every((value) => numbers.includes(value));
}
