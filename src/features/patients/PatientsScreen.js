import { useMemo, useState } from 'react';
import {
  AdaptiveRow,
  EmptyState,
  GroupedList,
  Screen,
  SearchField,
  StatTile,
  TONE_ICONS,
} from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useNow } from '../../hooks/useNow.js';
import { NoPatients } from './components/NoPatients.js';
import { PatientDataPlaceholder } from './components/PatientDataPlaceholder.js';
import { PatientRow } from './components/PatientRow.js';
import { getPatientAlerts, getPatientSections, needsAttention } from './linkSummaries.js';
import { usePatientLinks } from './PatientLinksContext.js';
import { useOpenMirror } from './useOpenMirror.js';

export function PatientsScreen() {
  const links = usePatientLinks();
  const now = useNow();
  const openMirror = useOpenMirror();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => getPatientSections(links ?? [], query), [links, query]);
  const hasPatients = links?.length > 0;

  const header = hasPatients && (
    <>
      <ExpiryBanner />
      <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      {query === '' && <PatientCounts links={links} />}
    </>
  );

  return (
    <Screen
      title="Patients"
      overline={hasPatients && `${links.length} linked`}
      isScrollable={false}
    >
      <GroupedList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderRow={({ patientId, summary }) => (
          <PatientRow summary={summary} now={now} onPress={() => openMirror({ patientId })} />
        )}
        header={header}
        empty={<EmptyList links={links} onClearSearch={() => setQuery('')} />}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

function PatientCounts({ links }) {
  const attentionCount = links.filter(needsAttention).length;
  const attentionTone = attentionCount > 0 ? getPatientAlerts(links)[0].severity : 'brand';
  const proposalCount = links.reduce((count, { summary }) => count + summary.proposalCount, 0);
  return (
    <AdaptiveRow align="stretch">
      <StatTile
        icon={TONE_ICONS[attentionTone]}
        color={attentionTone}
        label="Need attention"
        value={attentionCount}
        valueVariant="title"
      />
      <StatTile
        icon="document-text"
        label="Plans proposed"
        value={proposalCount}
        valueVariant="title"
      />
    </AdaptiveRow>
  );
}

function EmptyList({ links, onClearSearch }) {
  if (!links) return <PatientDataPlaceholder />;
  if (links.length === 0) return <NoPatients />;
  return (
    <EmptyState
      icon="search"
      title="No patient has that name"
      message="Patients choose the name that you see."
      action={{ variant: 'secondary', label: 'Show all patients', onPress: onClearSearch }}
    />
  );
}
