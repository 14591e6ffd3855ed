import { Screen } from '../../components/ui/index.js';
import { LogSymptomButton } from '../symptoms/index.js';
import { AlertsView } from './AlertsView.js';

export function AlertsScreen() {
  return (
    <Screen title="Alerts" actions={<LogSymptomButton />} isScrollable={false}>
      <AlertsView />
    </Screen>
  );
}
