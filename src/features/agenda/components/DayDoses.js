import { getDayPart, getLocalTime, groupBy } from '@dosewave/domain';
import { Fragment } from 'react';
import { Card, Column, Divider, SectionTitle } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../AgendaScreen.style.js';
import { groupBySlot, isAwaitingAnswer } from '../doseStatus.js';
import { useDoseControls } from '../useDoseControls.js';
import { DoseSheet } from './DoseSheet.js';
import { TimeSlot } from './TimeSlot.js';

/** The doses of one day, in a card for each part of the day. */
export function DayDoses({ doses, now }) {
  const styles = useStyles(createStyles);
  const { timeZone } = useTimeFormat();
  const controls = useDoseControls(doses);
  const getDoseDayPart = (dose) => getDayPart(getLocalTime(dose.at, timeZone));

  return (
    <>
      {[...groupBy(doses, getDoseDayPart)].map(([dayPart, dayPartDoses]) => {
        const isDue = dayPartDoses.some((dose) => isAwaitingAnswer(dose, now));
        return (
          <Column key={dayPart} gap="sm">
            <SectionTitle>{dayPart}</SectionTitle>
            <Card gap="none" style={[styles.dayPartCard, isDue && styles.dueDayPartCard]}>
              {groupBySlot(dayPartDoses).map((slotDoses, index) => (
                <Fragment key={slotDoses[0].at}>
                  {index > 0 && <Divider style={styles.divider} />}
                  <TimeSlot doses={slotDoses} now={now} controls={controls} />
                </Fragment>
              ))}
            </Card>
          </Column>
        );
      })}
      <DoseSheet controls={controls} now={now} />
    </>
  );
}
