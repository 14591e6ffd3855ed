import { formatCount } from '@dosewave/domain';

export const SKIP_REASONS = {
  notFound: { title: 'Not on openFDA', description: 'The stored version is kept' },
  alreadyListed: {
    title: 'Already in the catalog',
    description: 'No new strength or form',
  },
  repackager: { title: 'Repackaged', description: 'A copy of the maker’s label' },
  notOral: {
    title: 'Not taken by mouth',
    description: 'Such as injections or creams',
  },
  homeopathic: { title: 'Homeopathic', description: 'Never added to the catalog' },
  notHumanDrug: {
    title: 'Other kind of product',
    description: 'Neither prescription nor over the counter',
  },
  noProductData: { title: 'Missing details', description: 'The label gives no route or type' },
  noProducts: { title: 'No products', description: 'Nothing in the NDC directory' },
  unsupportedForm: { title: 'Form not supported', description: 'Such as kits, films or sprays' },
  unsupportedStrength: {
    title: 'Strength not supported',
    description: 'No usable amount in mg',
  },
  tooManyIngredients: {
    title: 'Too many ingredients',
    description: 'More than four active ingredients',
  },
  invalidRecord: { title: 'Unreadable', description: 'A required field is missing or malformed' },
};

const FAILURES = {
  unavailable: { cause: 'openFDA did not answer', advice: 'Try again in a few minutes.' },
  rateLimited: { cause: 'openFDA’s request limit was reached', advice: 'Try again later.' },
  keyRefused: {
    cause: 'openFDA refused the API key',
    advice: 'Check the secret OPENFDA_API_KEY, then try again.',
  },
  invalidResponse: {
    cause: 'openFDA’s answer could not be read',
    advice: 'Check the setting OPENFDA_URL, then try again.',
  },
  noLabelsFound: {
    cause: 'openFDA had none of the catalog’s labels',
    advice: 'Check the setting OPENFDA_URL, then try again.',
  },
  incompleteList: { cause: 'openFDA’s list ended early', advice: 'Start a new import.' },
  unpublishedChanges: {
    cause: 'An earlier catalog update did not finish',
    advice: 'Run catalog:publish, then try again.',
  },
  catalogTooLarge: {
    cause: 'The catalog would be over 1 MB',
    advice: 'A developer has to reduce it or raise the limit.',
  },
  abandoned: { cause: 'It made no progress for a day', advice: 'A new import replaced it.' },
};

export function formatFailure({ reason, httpStatus }) {
  const { cause, advice } = FAILURES[reason];
  return `${cause}${httpStatus ? ` (HTTP ${httpStatus})` : ''}. ${advice}`;
}

/** The outcome of a run that has ended: '12 products added · 1 label revised', or why it failed. */
export function formatOutcome({ failure, refresh, discovery }) {
  if (failure) return `Failed · ${FAILURES[failure.reason].cause}`;
  const changes = [
    discovery.addedDrugCount > 0 && `${formatCount(discovery.addedDrugCount, 'product')} added`,
    refresh.changedCount > 0 && `${formatCount(refresh.changedCount, 'label')} revised`,
  ];
  return changes.filter(Boolean).join(' · ') || 'No changes';
}
