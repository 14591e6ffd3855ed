import { formatDate, getLocalDate } from '@dosewave/domain';
import { Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { AlertBell } from '../alerts/index.js';
import { HomeView } from './HomeView.js';

export function HomeScreen() {
  const todayDate = getLocalDate(useNow(), useTimeFormat().timeZone);
  return (
    <Screen
      title="Today"
      overline={formatDate(todayDate, 'dddd D MMMM')}
      actions={<AlertBell />}
      isScrollable={false}
    >
      <HomeView />
    </Screen>
  );
}
