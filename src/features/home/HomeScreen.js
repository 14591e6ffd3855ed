import { formatDate, getLocalDate } from '@dosewave/domain';
import { Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { HomeView } from './HomeView.js';

export function HomeScreen() {
  const todayDate = getLocalDate(useNow(), useTimeFormat().timeZone);
  return (
    <Screen title="Today" overline={formatDate(todayDate, 'dddd D MMMM')} isScrollable={false}>
      <HomeView />
    </Screen>
  );
}
