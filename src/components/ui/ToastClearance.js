import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { create } from 'zustand';

/** Heights by id, because a new screen can gain focus before the previous one loses it. */
const useHeightStore = create(() => ({}));

/** While its screen is focused, keeps toasts above the bottom `height` points of the window. */
export function ToastClearance({ height }) {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useHeightStore.setState({ [id]: height });
      return () => useHeightStore.setState(({ [id]: _height, ...heights }) => heights, true);
    }, [id, height]),
  );
  return null;
}

/** Returns the height of the focused screen's footer and tab bar. */
export function useToastOffset() {
  return useHeightStore((heights) => Math.max(0, ...Object.values(heights)));
}
