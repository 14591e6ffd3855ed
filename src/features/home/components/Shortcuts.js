import { useRouter } from 'expo-router';
import { memo, useState } from 'react';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { SymptomSheet } from '../../symptoms/index.js';

export const Shortcuts = memo(function Shortcuts() {
  const router = useRouter();
  const [isLoggingSymptom, setIsLoggingSymptom] = useState(false);
  return (
    <>
      <ListGroup title="Shortcuts">
        <ListRow
          icon="thermometer"
          title="Log a symptom"
          onPress={() => setIsLoggingSymptom(true)}
        />
        <ListRow icon="time" title="History" onPress={() => router.push('/history')} />
        <ListRow icon="people" title="Sharing" onPress={() => router.push('/sharing')} />
      </ListGroup>
      {isLoggingSymptom && <SymptomSheet onClose={() => setIsLoggingSymptom(false)} />}
    </>
  );
});
