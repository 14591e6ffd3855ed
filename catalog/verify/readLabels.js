import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

/** Citations use openFDA's field names. SPL and Markdown labels identify sections by LOINC code. */
const SECTION_NAMES = {
  '34066-1': 'boxed_warning',
  '34067-9': 'indications_and_usage',
  '34068-7': 'dosage_and_administration',
  '34069-5': 'how_supplied',
  '34070-3': 'contraindications',
  '34071-1': 'warnings',
  '34073-7': 'drug_interactions',
  '34076-0': 'information_for_patients',
  '34081-0': 'pediatric_use',
  '34082-8': 'geriatric_use',
  '34084-4': 'adverse_reactions',
  '34088-5': 'overdosage',
  '34089-3': 'description',
  '34090-1': 'clinical_pharmacology',
  '34092-7': 'clinical_studies',
  '42228-7': 'pregnancy',
  '42229-5': 'spl_unclassified_section',
  '42230-3': 'spl_patient_package_insert',
  '42231-1': 'spl_medguide',
  '42232-9': 'precautions',
  '43678-2': 'dosage_forms_and_strengths',
  '43682-4': 'pharmacokinetics',
  '43684-0': 'use_in_specific_populations',
  '43685-7': 'warnings_and_cautions',
  '50566-9': 'stop_use',
  '50567-7': 'when_using',
  '50568-5': 'ask_doctor_or_pharmacist',
  '50569-3': 'ask_doctor',
  '50570-1': 'do_not_use',
  '53414-9': 'pregnancy_or_breast_feeding',
  '55105-1': 'purpose',
  '55106-9': 'active_ingredient',
};

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

/** Lists parsed XML nodes and all their descendants, in document order. */
function listXmlNodes(nodes) {
  return nodes.flatMap((node) => [
    node,
    ...listXmlNodes(Object.values(node).find(Array.isArray) ?? []),
  ]);
}

function getXmlText(nodes) {
  return listXmlNodes(nodes)
    .map((node) => node['#text'] ?? '')
    .join(' ');
}

function readSplLabel(filePath) {
  const nodes = listXmlNodes(xmlParser.parse(readFileSync(filePath, 'utf8')));
  const readSection = ({ section }) => ({
    name: SECTION_NAMES[section.find((node) => node.code)?.[':@'].code],
    text: getXmlText(section),
  });
  return {
    id: nodes.find((node) => node.setId)?.[':@'].root,
    readSections: () => nodes.filter((node) => node.section).map(readSection),
  };
}

function readOpenFdaLabel(record) {
  const readSection = ([field, parts]) => ({
    name: field.replace(/_table$/, ''),
    text: field.endsWith('_table') ? getXmlText(xmlParser.parse(parts.join(''))) : parts.join(' '),
  });
  const fields = Object.entries(record).filter(([, value]) => Array.isArray(value));
  return { id: record.set_id, readSections: () => fields.map(readSection) };
}

/** A Markdown label is a directory with `label.json` and one `{LOINC code}-{title}.md` a section. */
function readMarkdownLabel(manifest, directory) {
  const readSection = (fileName) => ({
    name: SECTION_NAMES[fileName.slice(0, 7)],
    text: readFileSync(path.join(directory, fileName), 'utf8'),
  });
  return { id: manifest.setid, readSections: () => readdirSync(directory).map(readSection) };
}

/** Another regulator's label is a `{label id}.txt` file with its pharmacokinetics section. */
function readForeignLabel(filePath) {
  return {
    id: path.basename(filePath, '.txt'),
    readSections: () => [{ name: 'pharmacokinetics', text: readFileSync(filePath, 'utf8') }],
  };
}

function readLabel(filePath) {
  if (filePath.endsWith('.txt')) return readForeignLabel(filePath);
  if (filePath.endsWith('.xml')) return readSplLabel(filePath);
  const record = JSON.parse(readFileSync(filePath, 'utf8'));
  return record.setid
    ? readMarkdownLabel(record, path.dirname(filePath))
    : readOpenFdaLabel(record);
}

/** Returns a Map from each of `labelIds` found under `directories` to its `[{ name, text }]`. */
export function readLabels(directories, labelIds) {
  const filePaths = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((relativePath) => /\.(json|xml|txt)$/.test(relativePath))
      .map((relativePath) => path.join(directory, relativePath)),
  );
  const sectionsById = new Map();
  for (const filePath of filePaths) {
    const label = readLabel(filePath);
    const labelId = label.id?.toLowerCase();
    if (labelIds.has(labelId) && !sectionsById.has(labelId)) {
      sectionsById.set(labelId, label.readSections());
    }
  }
  return sectionsById;
}
