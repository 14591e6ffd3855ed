import { formatDate, groupBy } from '@dosewave/domain';
import { DrugTile } from '../../../components/dose/index.js';
import { Column, Icon, ListGroup, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../AgendaScreen.style.js';
import { DOSE_STATUSES } from '../doseStatus.js';

function StatusIcon({ status }) {
  const { icon, color } = DOSE_STATUSES[status];
  return <Icon name={icon} size={16} color={color} />;
}

function DrugWeek({ name, drug, days, todayDate, onSelectDate }) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" style={styles.gridRow}>
      <Row gap="sm" style={styles.gridTitle}>
        <DrugTile drug={drug} size={28} />
        <Text variant="label">{name}</Text>
      </Row>
      <Row gap="none" align="stretch">
        {days.map(({ date, doses }) => {
          const cellDoses = doses.filter((dose) => dose.name === name);
          const summary = cellDoses.map((dose) => DOSE_STATUSES[dose.status].label).join(', ');
          return (
            <Touchable
              key={date}
              aria-label={`${name}, ${formatDate(date, 'dddd')}: ${summary || 'nothing planned'}`}
              style={[styles.gridCell, date === todayDate && styles.todayGridCell]}
              onPress={() => onSelectDate(date)}
            >
              {cellDoses.map((dose) => (
                <StatusIcon key={dose.id} status={dose.status} />
              ))}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

/** A week as one row per drug and one mark per dose, in the columns of the week strip. */
export function WeekGrid({ calendar: { days, todayDate }, onSelectDate }) {
  const doses = days.flatMap((day) => day.doses);
  const shownStatuses = Object.keys(DOSE_STATUSES).filter((status) =>
    doses.some((dose) => dose.status === status),
  );

  return (
    <>
      <ListGroup>
        {[...groupBy(doses, (dose) => dose.name)].map(([name, [{ drug }]]) => (
          <DrugWeek
            key={name}
            name={name}
            drug={drug}
            days={days}
            todayDate={todayDate}
            onSelectDate={onSelectDate}
          />
        ))}
      </ListGroup>
      <Row justify="center" isWrapping aria-hidden>
        {shownStatuses.map((status) => (
          <Row key={status} gap="xs">
            <StatusIcon status={status} />
            <Text variant="caption">{DOSE_STATUSES[status].label}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}
