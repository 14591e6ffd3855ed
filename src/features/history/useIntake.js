import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ClientContext.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { createVersion } from '../../sync/versions.js';

const LOADING_STATE = { status: 'loading', intake: null };

function getInitialState({ intakes, deletedIds }, intakeId) {
  if (deletedIds.has(intakeId)) return { status: 'ready', intake: null };
  const intake = intakes.find(({ id }) => id === intakeId);
  return intake ? { status: 'ready', intake } : LOADING_STATE;
}

/**
 * Returns an intake as it was on mount, from the server if it is older than the cache. `status` is
 * 'loading', 'error' or 'ready'; once ready, a null `intake` does not exist.
 */
export function useIntake(intakeId) {
  const { database } = useServices();
  const { store } = usePatientSource();
  const [state, setState] = useState(() => getInitialState(store.getState(), intakeId));

  useEffect(() => {
    if (state.status !== 'loading') return;
    database.getDocument({ collection: 'intakes', id: intakeId }).then(
      (document) =>
        setState({
          status: 'ready',
          intake: document && createVersion('intakes', document).record,
        }),
      () => setState({ status: 'error', intake: null }),
    );
  }, [database, intakeId, state.status]);

  return { ...state, retry: () => setState(LOADING_STATE) };
}
