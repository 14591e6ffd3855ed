import { DAY_MS, getCurrentPlans, getOpenProposals } from '@dosewave/domain';
import { useState } from 'react';
import { EmptyState, ScrollContent } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useSession } from '../../hooks/useSession.js';
import { formatElapsedTime } from '../../utils/formatElapsedTime.js';
import { EndedPlans } from './components/EndedPlans.js';
import { PlanGroup } from './components/PlanGroup.js';
import { PlanSheet } from './components/PlanSheet.js';
import { WithdrawSheet } from './components/WithdrawSheet.js';

const RECENT_PERIOD_MS = 30 * DAY_MS;

const getPrescriberName = (plan, uid) => (plan.prescribedBy === uid ? 'you' : plan.prescriberName);

function describeOrigin(plan, uid) {
  if (plan.prescribedBy) return `Prescribed by ${getPrescriberName(plan, uid)}`;
  return plan.isPrescribed ? 'Prescribed outside Dosewave' : 'Added by the patient';
}

/** The mirrored patient's open proposals and current plans, then those recently declined or ended. */
export function PatientPlansView() {
  const uid = useSession((session) => session.uid);
  const plans = usePatient((patient) => patient.plans);
  const now = useNow();
  const [selectedId, setSelectedId] = useState(null);
  const closeSheet = () => setSelectedId(null);

  const proposals = getOpenProposals(plans);
  const currentPlans = getCurrentPlans({ plans, now });
  const declinedProposals = plans.filter(
    ({ endReason, updatedAt }) => endReason === 'declined' && now - updatedAt < RECENT_PERIOD_MS,
  );
  const selectedProposal = proposals.find(({ id }) => id === selectedId);
  const selectedPlan = currentPlans.find(({ id }) => id === selectedId);

  return (
    <ScrollContent>
      <PlanGroup
        title="Waiting for the patient"
        plans={proposals}
        getRowProps={(proposal) => ({
          detail: `Proposed by ${getPrescriberName(proposal, uid)}`,
          onPress: proposal.prescribedBy === uid ? () => setSelectedId(proposal.id) : undefined,
        })}
      />
      <PlanGroup
        title="Current plans"
        plans={currentPlans}
        getRowProps={(plan) => ({
          detail: describeOrigin(plan, uid),
          onPress: () => setSelectedId(plan.id),
        })}
      />
      {currentPlans.length === 0 && (
        <EmptyState
          icon="calendar"
          title="No current plan"
          message="A plan that you prescribe starts once the patient accepts it."
        />
      )}
      <PlanGroup
        title="Declined"
        plans={declinedProposals}
        getRowProps={(proposal) => ({
          detail: `Declined ${formatElapsedTime(proposal.updatedAt, now)}`,
        })}
      />
      <EndedPlans startAt={now - RECENT_PERIOD_MS} now={now} />
      {selectedProposal && <WithdrawSheet proposal={selectedProposal} onClose={closeSheet} />}
      {selectedPlan && (
        <PlanSheet
          plan={selectedPlan}
          hasOpenProposal={proposals.some(({ seriesId }) => seriesId === selectedPlan.seriesId)}
          onClose={closeSheet}
        />
      )}
    </ScrollContent>
  );
}
