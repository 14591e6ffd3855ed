import { useState } from 'react';

/**
 * Returns `[review, setReview]` for a `usePlanForm`. `review` is null or `{ steps, preview }`, and
 * its preview is computed again when the patient's records change. `isSaving` suspends that,
 * because the records then hold the reviewed plan, which would be reported as its own duplicate.
 */
export function usePlanReview({ getPreview }, { isSaving = false } = {}) {
  const [review, setReview] = useState(null);
  // The identity of getPreview changes with the records.
  const [appliedGetPreview, setAppliedGetPreview] = useState(() => getPreview);

  if (getPreview !== appliedGetPreview && !isSaving) {
    setAppliedGetPreview(() => getPreview);
    if (review) setReview({ ...review, preview: getPreview(review.steps) });
  }
  return [review, setReview];
}
