import { INPUT_LIMITS } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  DiscardChangesGuard,
  FieldError,
  Screen,
} from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { playSuccessHaptic } from '../../../utils/haptics.js';
import { showToast } from '../../../utils/toast.js';
import { hasOutdatedPlan, savePlan } from '../plans.api.js';
import { usePlanForm } from '../usePlanForm.js';
import { usePlanReview } from '../usePlanReview.js';
import { EndPlanButton } from './EndPlanButton.js';
import { PlanFields } from './PlanFields.js';
import { PlanPreview } from './PlanPreview.js';
import { SavePlanSheet } from './SavePlanSheet.js';

const PLAN_LIMIT_MESSAGE = `You can have up to ${INPUT_LIMITS.maxActivePlans} plans. End one to add another.`;
const OUTDATED_MESSAGE =
  'This plan has changed or ended since you opened it. Go back and open it again.';

/** Creates or edits a plan, then opens the agenda. Its props are the options of `usePlanForm`. */
export function PlanEditor(formOptions) {
  const client = useClient();
  const router = useRouter();
  const { clock } = useServices();
  const form = usePlanForm(formOptions);
  const { editedPlans, timeZone, todayDate } = form;
  const { errors, isDirty } = form.formState;
  const [plan] = editedPlans;
  const drugId = useWatch({ control: form.control, name: 'drugId' });
  const [isSaved, setIsSaved] = useState(false);

  const save = useAsyncAction(async (steps) => {
    await savePlan(client, { steps, editedPlans, timeZone, now: clock.getNow() });
    playSuccessHaptic();
    showToast({ message: 'Plan saved' });
    setIsSaved(true);
  });
  const [review, setReview] = usePlanReview(form, { isSaving: save.isRunning || isSaved });

  const openReview = form.handleSubmit((steps, preview) => {
    Keyboard.dismiss();
    const addsPlans = steps.length > editedPlans.length;
    if (hasOutdatedPlan(client, { editedPlans, now: clock.getNow() })) {
      form.setError('root', { message: OUTDATED_MESSAGE });
    } else if (addsPlans && preview.currentPlanCount > INPUT_LIMITS.maxActivePlans) {
      form.setError('root', { message: PLAN_LIMIT_MESSAGE });
    } else {
      setReview({ steps, preview });
    }
  });

  // Navigation waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) router.dismissTo('/agenda');
  }, [isSaved, router]);

  const fieldsMessage = Object.keys(errors).length > 0 && 'Check the marked fields.';
  const footer = drugId && (
    <>
      <FieldError message={errors.root?.message ?? fieldsMessage} />
      <Button label="Review plan" isDisabled={isSaved} onPress={() => openReview()} />
    </>
  );

  return (
    <Screen
      title={plan ? 'Edit plan' : 'New plan'}
      actions={plan && <EndPlanButton editedPlans={editedPlans} onEnd={() => setIsSaved(true)} />}
      footer={footer}
    >
      {plan?.prescribedBy && (
        <Banner
          icon="medkit"
          title={`Prescribed by ${plan.prescriberName}`}
          message="You can move the times. If you change the dose or how often you take it, the plan no longer counts as prescribed."
        />
      )}
      <PlanFields form={form} />
      {!isSaved && !save.isRunning && <PlanPreview form={form} />}
      {review && !isSaved && (
        <SavePlanSheet
          {...review}
          todayDate={todayDate}
          save={save}
          onCancel={() => setReview(null)}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
