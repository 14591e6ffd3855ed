import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ClientContext.js';
import { watchWithRetry } from '../sync/retryingTask.js';

/**
 * Returns the live result of a database query, held in memory only, or null until the server has
 * answered. `query` must keep its identity between renders; null opens no listener.
 */
export function useLiveQuery(query) {
  const { auth, database } = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!query) return undefined;
    const unsubscribe = watchWithRetry({
      auth,
      subscribe: (observer) => database.watchQuery(query, observer),
      onChange: (documents) => setResult({ query, documents }),
    });
    return () => {
      unsubscribe();
      setResult(null);
    };
  }, [auth, database, query]);

  return result?.query === query ? result.documents : null;
}
