import { useRouter } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  IconTile,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { CollapsibleSourceLinks } from '../../../components/verdict/index.js';
import { ICONS_BY_RULE } from '../ruleIcons.js';
import { useDismissal } from '../useDismissal.js';
import { ScheduleChangeSheet } from './ScheduleChangeSheet.js';

/** An action with no `pathname` opens the schedule preview. */
const ACTIONS_BY_TYPE = {
  changeTimes: { label: 'See times' },
  simulate: { label: 'Simulate', pathname: '/simulate' },
  openAgenda: { label: 'Open Agenda', pathname: '/agenda' },
  openDrug: { label: 'See medicine', pathname: '/drug' },
  openInventory: { label: 'Open Supply', pathname: '/inventory' },
  editProfile: { label: 'Edit profile', pathname: '/profile' },
};

export function RecommendationCard({ recommendation }) {
  const router = useRouter();
  const { dismiss } = useDismissal();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { rule, text, reason, sources, action } = recommendation;

  function runAction() {
    const { type, ...params } = action;
    const { pathname } = ACTIONS_BY_TYPE[type];
    if (pathname) router.navigate({ pathname, params });
    else setIsPreviewing(true);
  }

  return (
    <Card>
      <Row>
        <IconTile name={ICONS_BY_RULE[rule]} />
        <Text variant="label" role="heading" isBold>
          {text}
        </Text>
      </Row>
      <Column gap="xs">
        <Text>{reason}</Text>
        <CollapsibleSourceLinks sources={sources} />
        {sources.length === 0 && <Text variant="caption">Source: your own records</Text>}
      </Column>
      <ButtonRow>
        <Button
          variant="text"
          label="Dismiss"
          aria-label={`Dismiss: ${text}`}
          onPress={() => dismiss(recommendation)}
        />
        {action && (
          <Button
            variant="secondary"
            label={ACTIONS_BY_TYPE[action.type].label}
            onPress={runAction}
          />
        )}
      </ButtonRow>
      {isPreviewing && action && (
        <ScheduleChangeSheet changes={action.changes} onClose={() => setIsPreviewing(false)} />
      )}
    </Card>
  );
}
