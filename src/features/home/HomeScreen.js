import { formatDate, getLocalDate } from '@dosewave/domain';
import { Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { AlertBell, useAlerts } from '../alerts/index.js';
import { HomeContent } from './HomeView.js';

export function HomeScreen() {
  const todayDate = getLocalDate(useNow(), useTimeFormat().timeZone);
  const alerts = useAlerts();
  return (
    <Screen
      title="Today"
      overline={formatDate(todayDate, 'dddd D MMMM')}
      actions={<AlertBell alerts={alerts} />}
      isScrollable={false}
    >
      <HomeContent alerts={alerts} />
    </Screen>
  );
}
