import { Text } from './Text.js';

export const MEDICAL_NOTICE = 'An estimate, not a substitute for professional advice.';

/** The line that every result screen carries. */
export function MedicalNotice() {
  return (
    <Text variant="caption" align="center">
      {MEDICAL_NOTICE}
    </Text>
  );
}
