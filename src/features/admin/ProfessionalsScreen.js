import { useMemo, useState } from 'react';
import { ServerPlaceholder } from '../../components/server/ServerPlaceholder.js';
import {
  Avatar,
  EmptyState,
  GroupedList,
  ListRow,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
} from '../../components/ui/index.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useNow } from '../../hooks/useNow.js';
import { formatElapsedTime } from '../../utils/formatElapsedTime.js';
import { matchesSearch } from '../../utils/matchesSearch.js';
import { createHcpQuery } from './admin.api.js';
import { ReviewSheet } from './components/ReviewSheet.js';

const STATUS_OPTIONS = [
  { value: 'pending', label: 'Pending' },
  { value: 'verified', label: 'Verified' },
  { value: 'rejected', label: 'Rejected' },
];

const EMPTY_STATES = {
  pending: {
    icon: 'checkmark-done',
    title: 'Nobody is waiting',
    message: 'New professionals show here as soon as they sign up.',
  },
  verified: {
    icon: 'ribbon',
    title: 'No verified professionals',
    message: 'The professionals that you verify show here.',
  },
  rejected: {
    icon: 'close-circle',
    title: 'No rejected professionals',
    message: 'The professionals that you reject show here.',
  },
  noMatch: {
    icon: 'search',
    title: 'No match',
    message: 'Check the spelling, or look under another status.',
  },
};

/** Returns the list section of the professionals that match `query`, earliest sign-up first. */
function getSections(hcps, query) {
  const data = hcps
    .filter(({ displayName, email, licenceNumber }) =>
      matchesSearch(`${displayName} ${email} ${licenceNumber}`, query),
    )
    .sort((first, second) => first.createdAt - second.createdAt);
  return data.length > 0 ? [{ key: 'hcps', data }] : [];
}

export function ProfessionalsScreen() {
  const now = useNow();
  const [hcpStatus, setHcpStatus] = useState('pending');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const hcps = useLiveQuery(useMemo(() => createHcpQuery(hcpStatus), [hcpStatus]));
  const selectedHcp = hcps?.find(({ id }) => id === selectedId);

  const header = (
    <>
      <SearchField label="Name, email or licence" value={query} onChangeText={setQuery} />
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={hcpStatus}
        onChange={setHcpStatus}
      />
    </>
  );
  const empty = hcps ? (
    <EmptyState {...EMPTY_STATES[hcps.length > 0 ? 'noMatch' : hcpStatus]} />
  ) : (
    <ServerPlaceholder
      loadingLabel="Loading professionals"
      offlineMessage="Go online to review professionals."
    />
  );

  return (
    <Screen
      title="Professionals"
      overline={hcps ? `${hcps.length} ${hcpStatus}` : 'Admin'}
      isScrollable={false}
    >
      <GroupedList
        sections={getSections(hcps ?? [], query)}
        keyExtractor={({ id }) => id}
        renderRow={(hcp) => <HcpRow hcp={hcp} now={now} onPress={() => setSelectedId(hcp.id)} />}
        header={header}
        empty={empty}
      />
      {selectedHcp && <ReviewSheet hcp={selectedHcp} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}

function HcpRow({ hcp: { displayName, specialty, licenceNumber, createdAt }, now, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={`${specialty} · ${licenceNumber}`}
      onPress={onPress}
    >
      <Text variant="caption">Signed up {formatElapsedTime(createdAt, now)}</Text>
    </ListRow>
  );
}
