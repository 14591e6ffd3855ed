import { noteSchema } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  Banner,
  BottomSheet,
  Button,
  FieldError,
  FormTextField,
} from '../../../components/ui/index.js';
import { useDescribePlan } from '../../proposals/index.js';
import { useOpenPrescribe } from '../useOpenPrescribe.js';
import { usePropose } from '../usePropose.js';
import { PlanDetails } from './PlanDetails.js';

const stopFormSchema = z.object({ note: noteSchema });

/** A current plan, with the actions that propose to change or stop it. */
export function PlanSheet({ plan, hasOpenProposal, onClose }) {
  const { seriesId } = plan;
  const { dose } = useDescribePlan()(plan);
  const openPrescribe = useOpenPrescribe();
  const [isStopping, setIsStopping] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(stopFormSchema),
    defaultValues: { note: '' },
  });
  const request = usePropose(onClose);
  const proposeStop = handleSubmit(({ note }) => request.run({ kind: 'stop', seriesId, note }));

  function openChangeForm() {
    onClose();
    openPrescribe({ seriesId });
  }

  const actions = isStopping ? (
    <>
      <FieldError message={request.errorMessage} />
      <Button
        variant="danger"
        label="Send proposal"
        isLoading={request.isRunning}
        onPress={proposeStop}
      />
      <Button variant="text" label="Keep the plan" onPress={onClose} />
    </>
  ) : (
    <>
      <Button label="Propose a change" onPress={openChangeForm} />
      <Button variant="dangerText" label="Propose to stop" onPress={() => setIsStopping(true)} />
    </>
  );

  return (
    <BottomSheet
      title={isStopping ? `Propose to stop ${dose}?` : 'Current plan'}
      footer={!hasOpenProposal && actions}
      onClose={onClose}
    >
      {isStopping && (
        <FormTextField
          control={control}
          name="note"
          label="Note for the patient (optional)"
          multiline
        />
      )}
      <PlanDetails plan={plan} />
      {plan.taperId && (
        <Banner message="This is one step of a taper. A proposal changes or stops this step only." />
      )}
      {hasOpenProposal && (
        <Banner message="A proposal for this plan is waiting for the patient’s answer." />
      )}
    </BottomSheet>
  );
}
