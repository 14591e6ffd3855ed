import { useState } from 'react';
import { IconButton } from '../../../components/ui/index.js';
import { SymptomSheet } from './SymptomSheet.js';

/** A header button that opens the SymptomSheet. */
export function LogSymptomButton() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="thermometer-outline"
        label="Log a symptom"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SymptomSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
