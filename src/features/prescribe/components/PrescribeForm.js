import { planFieldsSchema } from '@dosewave/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, DiscardChangesGuard, FieldError, Screen } from '../../../components/ui/index.js';
import { VerdictLine } from '../../../components/verdict/index.js';
import { ProfileFlags } from '../../patients/index.js';
import { PlanFields, PlanPreview, usePlanForm, usePlanReview } from '../../plans/index.js';
import { usePropose } from '../usePropose.js';
import { ChangeResult } from './ChangeResult.js';
import { OtherPlans } from './OtherPlans.js';
import { ReviewSheet } from './ReviewSheet.js';

/** Proposes a new plan, or a change to `plan`, after showing it on the patient's own model. */
export function PrescribeForm({ patientName, plan }) {
  const form = usePlanForm({ plan });
  const { errors, isDirty } = form.formState;
  const [review, setReview] = usePlanReview(form);
  const fields = review && planFieldsSchema.parse(review.steps[0]);
  const [isSent, setIsSent] = useState(false);
  const request = usePropose(() => {
    setReview(null);
    setIsSent(true);
  });

  const openReview = form.handleSubmit((steps, preview) => {
    Keyboard.dismiss();
    setReview({ steps, preview });
  });

  function sendProposal() {
    request.run(
      plan ? { kind: 'change', seriesId: plan.seriesId, fields } : { kind: 'new', fields },
    );
  }

  const footer = (
    <>
      <PlanPreview form={form} Result={VerdictLine} />
      <FieldError message={Object.keys(errors).length > 0 && 'Check the marked fields.'} />
      <Button label="Review proposal" isDisabled={isSent} onPress={() => openReview()} />
    </>
  );

  return (
    <Screen title={plan ? 'Change a plan' : 'Prescribe'} overline={patientName} footer={footer}>
      <ProfileFlags />
      <PlanFields form={form} />
      <PlanPreview form={form} Result={plan ? ChangeResult : undefined} />
      <OtherPlans editedSeriesId={plan?.seriesId} />
      {review && (
        <ReviewSheet
          plan={{ ...fields, timeZone: form.timeZone }}
          currentPlan={plan}
          preview={review.preview}
          patientName={patientName}
          request={request}
          onConfirm={sendProposal}
          onCancel={() => setReview(null)}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty} isSaved={isSent} />
    </Screen>
  );
}
