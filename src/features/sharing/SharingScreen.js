import { useMemo, useState } from 'react';
import { ServerPlaceholder } from '../../components/server/ServerPlaceholder.js';
import { Button, EmptyState, ListGroup, Screen } from '../../components/ui/index.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { InviteSheet } from './components/InviteSheet.js';
import { LinkRow } from './components/LinkRow.js';
import { LinkSheet } from './components/LinkSheet.js';
import { SharingTerms } from './components/SharingTerms.js';
import { createOwnLinksQuery } from './sharing.api.js';

const GROUP_TITLES = { active: 'Who can follow you', invited: 'Invitations' };

export function SharingScreen() {
  const uid = useSession((session) => session.uid);
  const allLinks = useLiveQuery(useMemo(() => uid && createOwnLinksQuery(uid), [uid]));
  const links = allLinks?.filter(({ status }) => status !== 'revoked');
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedLink = links?.find(({ id }) => id === selectedId);

  return (
    <Screen
      title="Sharing"
      footer={
        <Button
          icon="person-add"
          label="Invite a professional"
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {links ? (
        <LinkGroups links={links} onSelect={setSelectedId} />
      ) : (
        <ServerPlaceholder
          loadingLabel="Loading who can follow you"
          offlineMessage="Go online to see or change who can follow you."
        />
      )}
      <SharingTerms />
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
      {selectedLink && <LinkSheet link={selectedLink} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}

function LinkGroups({ links, onSelect }) {
  if (links.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="Nobody follows you"
        message="Invite your doctor or pharmacist to follow your treatment."
      />
    );
  }
  return Object.entries(GROUP_TITLES).map(([status, title]) => {
    const groupLinks = links.filter((link) => link.status === status);
    return (
      groupLinks.length > 0 && (
        <ListGroup key={status} title={title}>
          {groupLinks.map((link) => (
            <LinkRow key={link.id} link={link} onPress={() => onSelect(link.id)} />
          ))}
        </ListGroup>
      )
    );
  });
}
