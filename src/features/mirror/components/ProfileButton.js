import { useState } from 'react';
import { BottomSheet, DetailList, IconButton, Text } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useUnitSystem } from '../../../hooks/useUnitSystem.js';
import { getProfileDetails } from '../../../utils/describeProfile.js';

export function ProfileButton({ patientName, profile }) {
  const catalog = useCatalog();
  const unitSystem = useUnitSystem();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="person-outline" label="Patient profile" onPress={() => setIsOpen(true)} />
      <BottomSheet title={patientName} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <DetailList details={getProfileDetails(profile, { catalog, unitSystem })} />
        <Text variant="caption">The patient entered these values.</Text>
      </BottomSheet>
    </>
  );
}
