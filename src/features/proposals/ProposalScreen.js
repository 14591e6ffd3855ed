import { getProposalState } from '@dosewave/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { EmptyState, ErrorState, Screen } from '../../components/ui/index.js';
import { useClient } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { OpenProposal } from './components/OpenProposal.js';

const OUTCOMES = {
  accepted: {
    icon: 'checkmark-circle',
    title: 'You accepted this proposal',
    message: 'Your agenda has been updated.',
  },
  declined: {
    icon: 'close-circle',
    color: 'textMuted',
    title: 'You declined this proposal',
    message: 'Your plans have not changed.',
  },
  withdrawn: {
    icon: 'arrow-undo-circle',
    color: 'textMuted',
    title: 'This proposal was withdrawn',
    message: 'Your plans have not changed.',
  },
};

/** The proposal `planId`: its content while it is open, then its outcome. */
export function ProposalScreen() {
  const router = useRouter();
  const client = useClient();
  const catalog = useCatalog();
  const { planId } = useLocalSearchParams();
  const proposal = usePatient((patient) => patient.plans.find(({ id }) => id === planId));
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const isLoaded = isHistoryComplete && proposal && catalog.getDrug(proposal.drugId);
  const state = isLoaded ? getProposalState(proposal) : null;

  if (state === 'open') return <OpenProposal proposal={proposal} />;
  return (
    <Screen title="Proposal">
      {state ? (
        <EmptyState
          {...OUTCOMES[state]}
          action={{ label: 'Open the agenda', onPress: () => router.dismissTo('/agenda') }}
        />
      ) : (
        <ErrorState
          title="This proposal is not on this phone yet"
          message="It opens as soon as it has synced."
          onRetry={client.synchronize}
        />
      )}
    </Screen>
  );
}
