import { getLocalTime, groupBy } from '@dosewave/domain';
import { Fragment } from 'react';
import { Card, Column, Divider, SectionTitle } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../AgendaScreen.style.js';
import { groupBySlot, isAwaitingAnswer } from '../doseStatus.js';
import { useDoseControls } from '../useDoseControls.js';
import { DoseSheet } from './DoseSheet.js';
import { TimeSlot } from './TimeSlot.js';

const PERIODS = [
  { name: 'Night', endTime: '05:00' },
  { name: 'Morning', endTime: '12:00' },
  { name: 'Afternoon', endTime: '18:00' },
  { name: 'Evening', endTime: '24:00' },
];

/** The doses of one day, in a card for each part of the day. */
export function DayDoses({ doses, now }) {
  const styles = useStyles(createStyles);
  const { timeZone } = useTimeFormat();
  const controls = useDoseControls(doses);
  const getPeriodName = (dose) =>
    PERIODS.find(({ endTime }) => getLocalTime(dose.at, timeZone) < endTime).name;

  return (
    <>
      {[...groupBy(doses, getPeriodName)].map(([name, periodDoses]) => {
        const isDue = periodDoses.some((dose) => isAwaitingAnswer(dose, now));
        return (
          <Column key={name} gap="sm">
            <SectionTitle>{name}</SectionTitle>
            <Card gap="none" style={[styles.periodCard, isDue && styles.duePeriodCard]}>
              {groupBySlot(periodDoses).map((slotDoses, index) => (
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
