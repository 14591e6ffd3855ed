import { getLocalDate, roundEstimatedTime } from '@dosewave/domain';
import { View } from 'react-native';
import { Row, Text } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../SimulateScreen.style.js';

/** Returns why a dose has no onset and end to show, or null when it has them. */
function getNoWindowReason({ effect, effectType }) {
  if (effectType === 'cumulative') {
    return 'This medicine works through regular use, not dose by dose.';
  }
  return effect.onsetAt === null
    ? 'By this estimate, the dose does not reach the effective level. That is no reason to take more.'
    : null;
}

export function EffectTimes({ effect, effectType, doseAt }) {
  const { timeZone, formatTime, formatDay } = useTimeFormat();
  const noWindowReason = getNoWindowReason({ effect, effectType });

  /** The day is named only when it differs from the dose's. */
  function describeInstant(at) {
    if (at === null) return { value: 'Beyond 48 h' };
    // Rounding must not put an effect before its dose.
    const roundedAt = Math.max(roundEstimatedTime(at), doseAt);
    const date = getLocalDate(roundedAt, timeZone);
    const isDoseDay = date === getLocalDate(doseAt, timeZone);
    return { value: formatTime(roundedAt), day: isDoseDay ? null : formatDay(date) };
  }

  return (
    <>
      <Row gap="sm" align="flex-start" isWrapping>
        {!noWindowReason && <EffectTime label="Effect from" {...describeInstant(effect.onsetAt)} />}
        <EffectTime label="Peak" {...describeInstant(effect.peakAt)} />
        {!noWindowReason && <EffectTime label="Wears off" {...describeInstant(effect.endAt)} />}
      </Row>
      {noWindowReason && (
        <Text variant="caption" align="center">
          {noWindowReason}
        </Text>
      )}
    </>
  );
}

function EffectTime({ label, value, day }) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, day, value].filter(Boolean).join(' ')}
      style={styles.effectTime}
    >
      <Text variant="overline">{label}</Text>
      <Text variant="heading" style={styles.effectTimeValue}>
        {value}
      </Text>
      {day && <Text variant="caption">{day}</Text>}
    </View>
  );
}
