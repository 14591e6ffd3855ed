import { formatDate } from '@dosewave/domain';
import { Screen } from '../../components/ui/index.js';
import { useTodayDate } from '../../hooks/useTodayDate.js';
import { AlertBell, useAlerts } from '../alerts/index.js';
import { HomeContent } from './HomeView.js';

export function HomeScreen() {
  const todayDate = useTodayDate();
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
