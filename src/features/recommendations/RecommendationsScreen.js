import { ProfilePrompt } from '../../components/patient/ProfilePrompt.js';
import { Button, EmptyState, MedicalNotice, Screen } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { usePatient } from '../../hooks/usePatient.js';
import { RecommendationCard } from './components/RecommendationCard.js';
import { useDismissal } from './useDismissal.js';
import { useRecommendations } from './useRecommendations.js';

function RecommendationList() {
  const { recommendations, dismissedRecommendations } = useRecommendations();
  const { restore } = useDismissal();
  return (
    <>
      {recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.id} recommendation={recommendation} />
      ))}
      {recommendations.length === 0 && (
        <EmptyState
          icon="bulb"
          title="No recommendations"
          message="Suggestions on timing and spacing appear here as you plan and record doses."
        />
      )}
      {dismissedRecommendations.length > 0 && (
        <Button
          variant="text"
          label={`Restore ${dismissedRecommendations.length} dismissed`}
          onPress={() => restore(dismissedRecommendations)}
        />
      )}
    </>
  );
}

export function RecommendationsScreen() {
  const isExpired = useExpiryStatus()?.status === 'expired';
  const hasInputs = usePatient((patient) => patient.profile !== null && patient.isHistoryComplete);
  return (
    <Screen title="Recommendations">
      <ExpiryBanner />
      {!isExpired && (hasInputs ? <RecommendationList /> : <ProfilePrompt />)}
      <MedicalNotice />
    </Screen>
  );
}
