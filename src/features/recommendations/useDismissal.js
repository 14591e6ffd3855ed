import { useClient, useServices } from '../../contexts/ClientContext.js';
import { showStorageError } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';
import { dismissRecommendation, restoreRecommendations } from './recommendations.api.js';

/** Returns `dismiss(recommendation)`, which offers undo, and `restore(recommendations)`. */
export function useDismissal() {
  const client = useClient();
  const { clock } = useServices();

  function restore(recommendations) {
    restoreRecommendations(client, recommendations).catch(showStorageError);
  }

  function dismiss(recommendation) {
    const action = { label: 'Undo', onPress: () => restore([recommendation]) };
    dismissRecommendation(client, recommendation, clock.getNow()).then(
      () => showToast({ message: 'Recommendation dismissed', action }),
      showStorageError,
    );
  }

  return { dismiss, restore };
}
