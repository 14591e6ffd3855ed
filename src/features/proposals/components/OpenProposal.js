import { findCurrentPlan, formatDrugName, formatUnitCount, getUnitCount } from '@dosewave/domain';
import { useMemo } from 'react';
import { UnsyncedDosesNotice } from '../../../components/patient/UnsyncedDosesNotice.js';
import { Avatar, Badge, Banner, ListGroup, ListRow, Screen } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';
import { PlanResult } from '../../plans/index.js';
import { previewAcceptance } from '../previewAcceptance.js';
import { PlanComparison } from './PlanComparison.js';
import { PlanSummaryRow } from './PlanSummaryRow.js';
import { ProposalActions } from './ProposalActions.js';

const TITLES = { new: 'Start a medicine', change: 'Change a plan', stop: 'Stop a medicine' };

/** What would change, who proposes it, and the result on the patient's own model. */
export function OpenProposal({ proposal }) {
  const { proposalKind, prescriberName, seriesId, note } = proposal;
  const records = usePatientRecords();
  const now = useNow();
  const currentPlan = findCurrentPlan({ plans: records.plans, seriesId, now });
  const canAccept = proposalKind === 'new' || currentPlan !== null;
  const hasPreview = canAccept && proposalKind !== 'stop';
  const preview = useMemo(
    () => (hasPreview ? previewAcceptance({ proposal, records, now }) : null),
    [hasPreview, proposal, records, now],
  );

  return (
    <Screen
      title={TITLES[proposalKind]}
      footer={<ProposalActions proposal={proposal} preview={preview} canAccept={canAccept} />}
    >
      {!canAccept && (
        <Banner
          tone="caution"
          title="This plan has already ended"
          message="The proposal no longer applies. Decline it to remove it."
        />
      )}
      {proposalKind === 'change' && currentPlan ? (
        <PlanComparison currentPlan={currentPlan} proposedPlan={proposal} />
      ) : (
        <ListGroup>
          <PlanSummaryRow plan={{ ...(currentPlan ?? proposal), proposalKind }} />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          leading={<Avatar name={prescriberName} />}
          title={prescriberName}
          subtitle={`Sent ${formatElapsedTime(proposal.createdAt, now)}`}
          trailing={<Badge tone="info" label="Proposed" />}
        />
        {note && <ListRow icon="chatbubble-ellipses" title={note} />}
      </ListGroup>
      {canAccept && proposalKind === 'stop' && (
        <Banner
          icon="notifications-off-outline"
          title="If you accept"
          message="Its reminders stop now. The doses that you recorded stay in your history."
        />
      )}
      {preview?.nextDose && <NextDoseBanner dose={preview.nextDose} />}
      {preview && <UnsyncedDosesNotice />}
      {preview && <PlanResult plan={proposal} simulation={preview} />}
    </Screen>
  );
}

function NextDoseBanner({ dose }) {
  const drug = useCatalog().getDrug(dose.drugId);
  const { formatDayAtTime } = useTimeFormat();
  const unitCount = getUnitCount(drug, dose);
  return (
    <Banner
      icon="time-outline"
      title="Next dose if you accept"
      message={`${formatDayAtTime(dose.at)}: ${formatUnitCount({ drug, unitCount })} of ${formatDrugName(drug)}`}
    />
  );
}
