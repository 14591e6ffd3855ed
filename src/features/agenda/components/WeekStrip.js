import { formatDate } from '@dosewave/domain';
import { View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../AgendaScreen.style.js';
import { DOSE_STATUSES, getSummaryStatus } from '../doseStatus.js';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

function Day({ date, doses, isToday, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const status = DOSE_STATUSES[getSummaryStatus(doses)];
  const takenCount = doses.filter((dose) => dose.status === 'taken').length;
  const summary = status ? `${takenCount} of ${doses.length} taken` : 'nothing planned';
  const textProps = {
    color: isSelected ? 'onBrand' : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'dddd D MMMM')}, ${summary}`}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
      onPress={onPress}
    >
      <Text variant="caption" {...textProps}>
        {formatDate(date, 'ddd')}
      </Text>
      <Text variant="label" {...textProps}>
        {formatDate(date, 'D')}
      </Text>
      <View style={styles.dayMarker}>
        {status && (
          <Icon
            name={status.icon}
            size={13}
            color={isSelected ? 'onBrand' : status.color}
            isFixedSize
          />
        )}
      </View>
    </Touchable>
  );
}

/** The days of the shown week, each marked with the state of its doses. See `useAgendaCalendar`. */
export function WeekStrip({ calendar, selectedDate, onSelectDate }) {
  const styles = useStyles(createStyles);
  const { days, date, todayDate, hasPreviousWeek, showDate, moveByWeeks } = calendar;

  return (
    <Card gap="none" style={styles.weekCard}>
      <Row gap="none">
        <Text variant="caption" style={styles.weekTitle}>
          {formatDate(days[0].date, 'D MMM')} – {formatDate(days[6].date, 'D MMM')}
        </Text>
        {date !== todayDate && (
          <Button variant="text" label="Today" onPress={() => showDate(todayDate)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous week"
          isDisabled={!hasPreviousWeek}
          onPress={() => moveByWeeks(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next week"
          onPress={() => moveByWeeks(1)}
        />
      </Row>
      <Row gap="none" role="radiogroup" aria-label="Day shown">
        {days.map((day) => (
          <Day
            key={day.date}
            {...day}
            isToday={day.date === todayDate}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </Row>
    </Card>
  );
}
