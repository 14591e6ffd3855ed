/** Words that describe a crystal form or a grade, as in 'atorvastatin calcium trihydrate'. */
const QUALIFIER_PATTERN =
  /\b(anhydrous|(mono|di|tri|tetra|penta|hexa|hepta|deca|hemi|sesqui)hydrate|propylene glycol solvate|a and b|l(?=-(malate|tartrate)))\b/g;

const CATIONS = ['calcium', 'magnesium', 'potassium', 'sodium', 'strontium'];

/**
 * Counter-ions, solvates and simple esters, which deliver the same active substance. Any other word
 * makes another substance: gabapentin enacarbil is not dosed as gabapentin.
 */
const SALT_WORDS = new Set([
  ...CATIONS,
  ...`acetate adipate aspartate benzoate besylate bisulfate bitartrate bromide carbonate chloride
    choline citrate dihydrochloride dimesylate disodium ethanolate fumarate gluconate hbr hcl
    hemifumarate hyclate hydrate hydriodide hydrobromide hydrochloride lactate lysine malate maleate
    meglumine mesylate monohydrochloride oxalate palmitate pamoate phosphate polistirex propanediol
    saccharate stearate succinate sulfate tannate tartrate terephthalate tosylate tromethamine
    valerate`.split(/\s+/),
]);

/** These name no substance alone: potassium citrate is not potassium chloride. */
const INCOMPLETE_NAMES = new Set([
  ...CATIONS,
  ...`aluminum ammonium barium bismuth dimethyl diroximel ferric ferrous monomethyl
    zinc`.split(/\s+/),
]);

/** Lower-cases a name and removes its punctuation and qualifiers. */
export function normalizeName(name) {
  const plainName = name.toLowerCase().replace(/['’]/g, '').replace(QUALIFIER_PATTERN, '');
  return plainName.replace(/[^a-z0-9]+/g, ' ').trim();
}

/** Returns whether a normalised name identifies a substance. */
export function isCompleteName(name) {
  return name !== '' && !INCOMPLETE_NAMES.has(name);
}

/** Removes the salt from a normalised name: 'prednisolone sodium phosphate' is 'prednisolone'. */
export function removeSalt(name) {
  const words = name.split(' ');
  const shorterName = words.slice(0, -1).join(' ');
  const hasSalt = SALT_WORDS.has(words.at(-1)) && isCompleteName(shorterName);
  return hasSalt ? removeSalt(shorterName) : name;
}

/** 'ALOGLIPTIN BENZOATE' becomes 'Alogliptin benzoate'. */
export function formatSentenceCase(name) {
  return name.charAt(0).toUpperCase() + name.slice(1).toLowerCase();
}
