import { useRouter } from 'expo-router';

import { IconButton, Screen } from '../../components/ui/index.js';
import { LogSymptomButton } from '../symptoms/index.js';
import { HistoryView } from './HistoryView.js';

export function HistoryScreen() {
  const router = useRouter();
  const actions = (
    <>
      <LogSymptomButton />
      <IconButton
        variant="primary"
        icon="add"
        label="Add a dose"
        onPress={() => router.push('/intake')}
      />
    </>
  );

  return (
    <Screen title="History" actions={actions} isScrollable={false}>
      <HistoryView />
    </Screen>
  );
}
