import { ListGroup, ListRow, TONE_ICONS } from '../../../components/ui/index.js';
import { formatOutcome } from '../importText.js';
import { useFormatRunStart } from '../useFormatRunStart.js';

export function EarlierRuns({ runs }) {
  const formatRunStart = useFormatRunStart();
  return (
    <ListGroup title="Earlier imports">
      {runs.map((run) => {
        const tone = run.failure ? 'danger' : 'brand';
        return (
          <ListRow
            key={run.id}
            icon={TONE_ICONS[tone]}
            iconColor={tone}
            title={formatRunStart(run)}
            subtitle={formatOutcome(run)}
          />
        );
      })}
    </ListGroup>
  );
}
