import { useRouter } from 'expo-router';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { ICONS_BY_RULE } from '../ruleIcons.js';
import { useRecommendations } from '../useRecommendations.js';

function TopRecommendationRow() {
  const router = useRouter();
  const { recommendations } = useRecommendations();
  if (recommendations.length === 0) return null;
  const [{ rule, text, reason }] = recommendations;
  return (
    <ListGroup title="Recommended">
      <ListRow
        icon={ICONS_BY_RULE[rule]}
        title={text}
        subtitle={reason}
        onPress={() => router.push('/recommendations')}
      />
    </ListGroup>
  );
}

/** Home's most urgent recommendation. Dismissals are private, so the Mirror view shows none. */
export function TopRecommendation() {
  return usePatientSource().isReadOnly ? null : <TopRecommendationRow />;
}
