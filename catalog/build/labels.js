import { buildLabelSource } from '@dosewave/domain';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function getLabelId({ setId, country, documentId }) {
  return setId ?? `${country}-${documentId}`.toLowerCase();
}

/** The import refreshes only sources of kind `label`, since openFDA has no other regulator's. */
export function buildSource(label) {
  if (label.setId) return buildLabelSource(label);
  return {
    id: getLabelId(label),
    kind: 'foreignLabel',
    title: `${countryNames.of(label.country)} label: ${label.title}`,
  };
}
