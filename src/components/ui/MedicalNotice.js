import { Text } from './Text.js';

/** The line that every result screen carries. */
export function MedicalNotice() {
  return (
    <Text variant="caption" align="center">
      An estimate, not a substitute for professional advice.
    </Text>
  );
}
