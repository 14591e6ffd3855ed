import { Stack } from 'expo-router';

/** A stack whose screens draw their own header. */
export function StackNavigator({ children }) {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
