/** The outcomes of a planned dose, in chart order. `color` is a theme token. */
export const OUTCOMES = [
  { name: 'taken', label: 'Taken', color: 'brand' },
  { name: 'skipped', label: 'Skipped', color: 'outlineStrong' },
  { name: 'missed', label: 'Not recorded', color: 'cautionFill' },
];

export const BAND_TIME_NOTE =
  'Estimated from the recorded doses, not measured. Higher is not better: many medicines work without staying at this level all day. Do not change a dose because of this figure.';

/** Returns the figures of a row of bars, for screen readers. */
export function describeBuckets(bucketCounts, { buckets, bucketUnit }) {
  const figures = buckets.flatMap(({ label }, index) => {
    const { taken, planned } = bucketCounts[index];
    return planned === 0 ? [] : `${label}, ${taken} of ${planned}`;
  });
  return `Doses taken by ${bucketUnit}: ${figures.join('; ')}`;
}
