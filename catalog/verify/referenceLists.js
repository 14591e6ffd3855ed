import { groupBy } from '@dosewave/domain';
import { readCsv } from './readCsv.js';

const SALT_PATTERN =
  / (hcl|hydrochloride|so4|na|sodium|calcium|fumarate|bisulfate|epolamine|oxalate|maleate|tromethamine|xinafoate|citrate|succinate|tartrate|cilexetil)$/;

/** Names in the two lists that differ from the ingredient id by more than a salt or a final "e". */
const SYNONYMS = {
  acetaminophen: ['paracetamol'],
  acyclovir: ['aciclovir'],
  albuterol: ['salbutamol'],
  alcohol: ['alcool (boisson ou excipient)'],
  alendronate: ['acide alendronique'],
  amphetamine: ['dextroamphetamine'],
  aspirin: ['acide acetylsalicylique'],
  caffeine: ['cafeine'],
  'calcium-carbonate': ['calcium'],
  chlorpheniramine: ['chlorphenamine'],
  chlorthalidone: ['chlortalidone'],
  cyclosporine: ['ciclosporine'],
  digoxin: ['digitalis'],
  docusate: ['sodium (docusate de)'],
  'grapefruit-juice': ['grapefruit extract', 'pamplemousse (jus et fruit)'],
  'insulin-aspart': ['insulin'],
  'insulin-glargine': ['insulin'],
  'insulin-lispro': ['insulin'],
  'isosorbide-dinitrate': ["dinitrate d'isosorbide"],
  mesalamine: ['mesalazine'],
  nitroglycerin: ['trinitrine'],
  norethindrone: ['norethisterone'],
  'potassium-chloride': ['potassium'],
  rifampin: ['rifampicine'],
  sennosides: ['sene'],
  'st-johns-wort': ['millepertuis', "hypericum perforatum (st. john's wort)"],
  valacyclovir: ['valaciclovir'],
  valproate: ['valproic acid', 'acide valproique'],
};

function getNameKey(name) {
  const baseName = name.toLowerCase().replace(SALT_PATTERN, '');
  return baseName
    .normalize('NFD')
    .replace(/[^a-z0-9]/g, '')
    .replace(/e$/, '');
}

/** Returns a function from a substance's name in a list to the matching ingredient ids. */
function createNameResolver(ingredientIds) {
  const entries = ingredientIds.flatMap((id) =>
    [id, ...(SYNONYMS[id] ?? [])].map((name) => ({ id, key: getNameKey(name) })),
  );
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return (name) => entriesByKey.get(getNameKey(name))?.map(({ id }) => id) ?? [];
}

/** Expands `[{ firstIds, secondIds, rowName }]` into distinct `[{ ingredientIds, rowName }]`. */
function listPairs(rows) {
  const pairs = rows
    .flatMap(({ firstIds, secondIds, rowName }) =>
      firstIds.flatMap((firstId) =>
        secondIds.map((secondId) => ({ ingredientIds: [firstId, secondId].sort(), rowName })),
      ),
    )
    .filter(({ ingredientIds }) => ingredientIds[0] !== ingredientIds[1]);
  return [...groupBy(pairs, (pair) => pair.ingredientIds.join()).values()].map(([pair]) => pair);
}

/** Returns the pairs of `ingredientIds` that NDF-RT lists as active with `severity`. */
export function readNdfrtPairs({ directories, ingredientIds, severity }) {
  const resolveName = createNameResolver(ingredientIds);
  const rows = readCsv(directories, 'publications/ndfrt2014_interactions.csv') ?? [];
  return listPairs(
    rows
      .filter((row) => row.status === 'Active' && row.severity === severity)
      .map((row) => ({
        firstIds: resolveName(row.drug_a),
        secondIds: resolveName(row.drug_b),
        rowName: row.name,
      })),
  );
}

/** Returns the pairs of `ingredientIds` whose ANSM level matches `levelPattern`. */
export function readAnsmPairs({ directories, ingredientIds, levelPattern }) {
  const resolveName = createNameResolver(ingredientIds);
  const members = readCsv(directories, 'publications/ansm2023_substance_classes.csv') ?? [];
  const membersByClass = groupBy(members, (member) => getNameKey(member.class_fr));
  const resolveHeading = (heading) =>
    [
      heading,
      ...(membersByClass.get(getNameKey(heading)) ?? []).map((row) => row.substance_fr),
    ].flatMap(resolveName);
  // "AUTRES …" (others) names the other members of the heading's own class.
  const getPartner = (row) =>
    /^AUTRES |\(AUTRES\)/.test(row.partner_fr) ? row.heading_fr : row.partner_fr;

  const rows = readCsv(directories, 'publications/ansm2023_interactions.csv') ?? [];
  return listPairs(
    rows
      .filter((row) => levelPattern.test(row.level_fr))
      .map((row) => ({
        firstIds: resolveHeading(row.heading_fr),
        secondIds: resolveHeading(getPartner(row)),
        rowName: `${row.heading_fr} + ${row.partner_fr}`,
      })),
  );
}
