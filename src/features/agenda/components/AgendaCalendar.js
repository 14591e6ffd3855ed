import { useRouter } from 'expo-router';
import { Card, ListGroup, ListRow, Text } from '../../../components/ui/index.js';
import { AsNeededDoses } from './AsNeededDoses.js';
import { DayDoses } from './DayDoses.js';
import { WeekGrid } from './WeekGrid.js';
import { WeekStrip } from './WeekStrip.js';

/** The week strip and, depending on `mode`, the doses of one 'day' or of the whole 'week'. */
export function AgendaCalendar({ calendar, mode, now, onChangeMode }) {
  const router = useRouter();
  const { date, todayDate, days } = calendar;
  const isDayMode = mode === 'day';
  const doses = days.filter((day) => !isDayMode || day.date === date).flatMap((day) => day.doses);

  function openDay(selectedDate) {
    calendar.showDate(selectedDate);
    onChangeMode('day');
  }

  return (
    <>
      <WeekStrip
        calendar={calendar}
        selectedDate={isDayMode ? date : null}
        onSelectDate={openDay}
      />
      {doses.length === 0 && (
        <Card>
          <Text color="textMuted" align="center">
            No doses are planned for this {mode}.
          </Text>
        </Card>
      )}
      {isDayMode && <DayDoses doses={doses} now={now} />}
      {isDayMode && date === todayDate && <AsNeededDoses now={now} />}
      {!isDayMode && doses.length > 0 && <WeekGrid calendar={calendar} onSelectDate={openDay} />}
      <ListGroup title="Manage">
        <ListRow
          icon="list"
          title="Your plans"
          subtitle="Change or end a plan"
          onPress={() => router.push('/plans')}
        />
        <ListRow
          icon="cube"
          title="Supply"
          subtitle="What is left, and refills"
          onPress={() => router.push('/inventory')}
        />
      </ListGroup>
    </>
  );
}
