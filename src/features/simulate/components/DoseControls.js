import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DoseField } from '../../../components/dose/index.js';
import { FieldButton, Row } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';
import { createStyles } from '../SimulateScreen.style.js';
import { DoseTimeSheet } from './DoseTimeSheet.js';

/** The width that the dose field and its caption need at the default text size. */
const DOSE_FIELD_WIDTH = 200;

/** The amount and the time, which share a line when there is room. */
export function DoseControls({ drug, doseInput, error, selectedAt, onChangeDose, onChangeTime }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { formatDayTime } = useTimeFormat();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <>
      <Row gap="sm" align="flex-start" isWrapping>
        <View style={[styles.doseField, { flexBasis: DOSE_FIELD_WIDTH * fontScale }]}>
          <DoseField
            drug={drug}
            value={doseInput}
            error={error}
            isLabelHidden
            onChange={onChangeDose}
          />
        </View>
        <View style={styles.timeField}>
          <FieldButton
            label="When"
            icon="time-outline"
            text={selectedAt === null ? 'Now' : capitalize(formatDayTime(selectedAt))}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        </View>
      </Row>
      {isTimeSheetOpen && (
        <DoseTimeSheet
          selectedAt={selectedAt}
          onChange={onChangeTime}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
