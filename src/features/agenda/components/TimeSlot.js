import { isAnswered } from '@dosewave/domain';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, Divider } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../AgendaScreen.style.js';
import { isAwaitingAnswer, isEarly, isLate } from '../doseStatus.js';
import { SwipeableDose } from './SwipeableDose.js';

/** The buttons under a slot: all three while it is due, otherwise one for several open doses. */
function SlotButtons({ doses, timeText, now, controls }) {
  const styles = useStyles(createStyles);
  const dueDoses = doses.filter((dose) => isAwaitingAnswer(dose, now));
  const openDoses = doses.filter((dose) => !isAnswered(dose));

  if (dueDoses.length > 0) {
    const isSingleDose = dueDoses.length === 1;
    const subject = isSingleDose ? dueDoses[0].name : `all at ${timeText}`;
    const getButtonProps = (verb, action) => ({
      label: verb,
      'aria-label': `${verb} ${subject}`,
      style: styles.slotButton,
      onPress: () => action(dueDoses),
    });
    return (
      <View style={styles.slotButtons}>
        <ButtonRow>
          <Button
            {...getButtonProps('Take', controls.takeDoses)}
            label={isSingleDose ? 'Take' : 'Take all'}
          />
          <Button {...getButtonProps('Snooze', controls.snoozeDoses)} variant="secondary" />
          <Button
            {...getButtonProps('Skip', controls.skipDoses)}
            label={isSingleDose ? 'Skip' : 'Skip all'}
            variant="secondary"
          />
        </ButtonRow>
      </View>
    );
  }

  if (openDoses.length < 2 || isEarly(openDoses[0], now)) return null;
  return (
    <View style={styles.slotButtons}>
      <Button
        variant="secondary"
        label={`${isLate(openDoses[0], now) ? 'Record' : 'Take'} all at ${timeText}`}
        onPress={() => controls.takeDoses(openDoses)}
      />
    </View>
  );
}

/** The doses planned for one instant. Open ones come last, next to the buttons that answer them. */
export function TimeSlot({ doses, now, controls }) {
  const styles = useStyles(createStyles);
  const timeText = useTimeFormat().formatTime(doses[0].at);
  const orderedDoses = [...doses.filter(isAnswered), ...doses.filter((dose) => !isAnswered(dose))];
  return (
    <>
      {orderedDoses.map((dose, index) => (
        <Fragment key={dose.id}>
          {index > 0 && <Divider style={styles.divider} />}
          <SwipeableDose dose={dose} timeText={timeText} controls={controls} />
        </Fragment>
      ))}
      <SlotButtons doses={doses} timeText={timeText} now={now} controls={controls} />
    </>
  );
}
