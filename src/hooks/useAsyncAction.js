import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run` ignores calls while one is in progress, even within
 * one frame, and keeps a rejection in `error`, which the caller must show.
 */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function run(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
