import { ListGroup, ListRow } from '../../../components/ui/index.js';

export function SharingTerms() {
  return (
    <ListGroup
      title="What sharing means"
      footnote="A professional may not see an alert straight away. In an emergency, call your local emergency number."
    >
      <ListRow
        icon="eye"
        title="They see your records"
        subtitle="Your name, profile, plans, doses, symptoms and alerts, past and new"
      />
      <ListRow
        icon="medkit"
        title="They can propose a plan"
        subtitle="Nothing changes until you accept it"
      />
      <ListRow
        icon="lock-closed"
        title="You stay in control"
        subtitle="They cannot edit your records, and you can revoke access at any time"
      />
    </ListGroup>
  );
}
