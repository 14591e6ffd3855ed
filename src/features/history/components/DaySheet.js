import { addDays } from '@dosewave/domain';

import {
  BottomSheet,
  DateField,
  EmptyState,
  IconButton,
  MedicalNotice,
  Row,
} from '../../../components/ui/index.js';
import { ExpiryBanner } from '../../../components/verdict/index.js';
import { RecordsPlaceholder } from '../../../components/patient/RecordsPlaceholder.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { useTodayDate } from '../../../hooks/useTodayDate.js';
import { DayCurves } from './DayCurves.js';

/** The curves and symptoms of `date`, with controls that move to any other past day. */
export function DaySheet({ date, onChangeDate, onClose }) {
  const { formatDay } = useTimeFormat();
  const todayDate = useTodayDate();

  const dateControls = (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => onChangeDate(addDays(date, -1))}
      />
      <DateField
        label="Day"
        isLabelHidden
        isFlexible
        value={date}
        maximumDate={todayDate}
        onChange={onChangeDate}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        isDisabled={date >= todayDate}
        onPress={() => onChangeDate(addDays(date, 1))}
      />
    </Row>
  );

  return (
    <BottomSheet title={formatDay(date)} footer={dateControls} onClose={onClose}>
      <ExpiryBanner />
      <DayContent date={date} />
      <MedicalNotice />
    </BottomSheet>
  );
}

function DayContent({ date }) {
  const profile = usePatient((patient) => patient.profile);
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  if (!isHistoryComplete) return <RecordsPlaceholder hasChart />;
  if (!profile) {
    return (
      <EmptyState
        icon="body"
        title="No profile yet"
        message="Curves need weight, age and a few health details."
      />
    );
  }
  return <DayCurves date={date} profile={profile} />;
}
