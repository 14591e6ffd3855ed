import { Button } from '../../../components/ui/index.js';
import { useOpenPrescribe } from '../useOpenPrescribe.js';

export function PrescribeButton() {
  const openPrescribe = useOpenPrescribe();
  return <Button icon="add" label="Prescribe" onPress={() => openPrescribe()} />;
}
