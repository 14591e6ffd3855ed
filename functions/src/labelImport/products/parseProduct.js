import { z } from 'zod';
import { normalizeName } from './substanceNames.js';

const MG_PER_UNIT = { g: 1000, mg: 1, ug: 0.001 };

/** More than a tablet or capsule can hold. NDC lists an aspirin tablet of '325 g'. */
const MAX_TABLET_STRENGTH_MG = 5000;

/** '10 mg/1', '.5 g/1', '160 mg/5mL' or '50 ug/mL'. */
const STRENGTH_PATTERN = /^(?<mass>\d*\.?\d+) (?<unit>g|mg|ug)\/(?:1|(?<volume>\d*\.?\d+|)mL)$/;

// The catalog's form for an NDC dosage form. The first match applies. A powder is a liquid if its
// strength is given per volume, and a packet if it is given per unit.
const SOLID_FORMS = [
  [/^TABLET.*CHEWABLE/, 'chewable tablet'],
  [/^TABLET.*ORALLY DISINTEGRATING/, 'dissolving tablet'],
  [/^TABLET.*(EFFERVESCENT|SOLUBLE|FOR S)/, 'soluble tablet'],
  [/^TABLET/, 'tablet'],
  [/^CAPSULE/, 'capsule'],
  [/^(LOZENGE|TROCHE)/, 'lozenge'],
  [/^GRANULE/, 'granules'],
  [/^(POWDER|FOR S)/, 'packet'],
];
const LIQUID_FORMS = [
  [/^((POWDER, |GRANULE, )?FOR )?SUSPENSION/, 'suspension'],
  [/^((POWDER, |GRANULE, )?FOR )?(SOLUTION|LIQUID|ELIXIR|CONCENTRATE)/, 'solution'],
  [/^SYRUP/, 'syrup'],
];

const productSchema = z.object({
  brand_name: z.string().default(''),
  generic_name: z.string().default(''),
  dosage_form: z.string(),
  marketing_category: z.string().default(''),
  product_type: z.string(),
  // A kit has neither a route nor ingredients of its own.
  route: z.array(z.string()).default([]),
  active_ingredients: z
    .array(z.object({ name: z.string().refine(normalizeName), strength: z.string().default('') }))
    .default([]),
});

function parseSubstance({ name, strength }) {
  const match = strength.match(STRENGTH_PATTERN);
  if (!match) return null;
  const { mass, unit, volume } = match.groups;
  const strengthMg = Number(mass) * MG_PER_UNIT[unit];
  const volumeMl = volume === undefined ? null : Number(volume || 1);
  if (strengthMg === 0 || volumeMl === 0) return null;
  return { name, strengthMg, volumeMl, displayUnit: unit === 'ug' ? 'mcg' : 'mg' };
}

function getRelease(dosageForm) {
  if (dosageForm.includes('EXTENDED RELEASE')) return 'extended';
  return dosageForm.includes('DELAYED RELEASE') ? 'delayed' : 'immediate';
}

function findForm(forms, dosageForm) {
  return forms.find(([pattern]) => pattern.test(dosageForm))?.[1];
}

/** NDC lists some inhaled powders as oral too. */
function isSwallowed(routes) {
  return routes.includes('ORAL') && !routes.includes('RESPIRATORY (INHALATION)');
}

/** Returns the form that fits the strengths, if all are plausible masses in the same unit. */
function findMeasuredForm(substances, dosageForm) {
  if (substances.length === 0 || substances.includes(null)) return null;
  const [{ volumeMl }] = substances;
  const maxStrengthMg = /^(TABLET|CAPSULE)/.test(dosageForm) ? MAX_TABLET_STRENGTH_MG : Infinity;
  const isConsistent = substances.every(
    (substance) => substance.volumeMl === volumeMl && substance.strengthMg <= maxStrengthMg,
  );
  return isConsistent ? findForm(volumeMl ? LIQUID_FORMS : SOLID_FORMS, dosageForm) : null;
}

/** Returns `{ product }` for an NDC record that the catalog can represent, or `{ skipReason }`. */
export function parseProduct(record) {
  const { data } = productSchema.safeParse(record);
  if (!data) return { skipReason: 'invalidRecord' };
  if (data.marketing_category.includes('HOMEOPATHIC')) return { skipReason: 'homeopathic' };
  if (!findForm([...SOLID_FORMS, ...LIQUID_FORMS], data.dosage_form)) {
    return { skipReason: 'unsupportedForm' };
  }
  if (!isSwallowed(data.route)) return { skipReason: 'notOral' };

  const substances = data.active_ingredients.map(parseSubstance);
  const form = findMeasuredForm(substances, data.dosage_form);
  if (!form) return { skipReason: 'unsupportedStrength' };

  return {
    product: {
      substances,
      form,
      release: getRelease(data.dosage_form),
      unitVolumeMl: substances[0].volumeMl,
      genericName: data.generic_name,
      brandName: data.brand_name,
      isOverTheCounter: data.product_type === 'HUMAN OTC DRUG',
    },
  };
}
