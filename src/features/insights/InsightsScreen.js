import { useRouter } from 'expo-router';
import { IconButton, Screen } from '../../components/ui/index.js';
import { InsightsView } from './InsightsView.js';

export function InsightsScreen() {
  const router = useRouter();
  const exportButton = (
    <IconButton icon="share-outline" label="Export" onPress={() => router.push('/export')} />
  );
  return (
    <Screen title="Insights" actions={exportButton} isScrollable={false}>
      <InsightsView />
    </Screen>
  );
}
