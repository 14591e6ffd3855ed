import { useNavigation } from 'expo-router';
import {
  Icon,
  SEVERITY_LABELS,
  Text,
  TONE_ICONS,
  Touchable,
} from '../../../components/ui/index.js';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.js';
import { getToneColors, MAX_HEADER_FONT_SCALE } from '../../../styles/theme.js';
import { createStyles } from '../MirrorScreen.style.js';

/** Opens the worst alert that is new for the professional, which the patient may have acknowledged. */
export function UnviewedAlertBar({ alerts }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [alert, ...otherAlerts] = alerts.filter(({ isUnviewed }) => isUnviewed);
  if (!alert) return null;

  const { foreground, background } = getToneColors(theme, alert.severity);
  const text = `New: ${alert.title}${otherAlerts.length > 0 ? ` (+${otherAlerts.length})` : ''}`;
  return (
    <Touchable
      aria-label={`${text}. ${SEVERITY_LABELS[alert.severity]}`}
      style={[styles.alertBar, { backgroundColor: background }]}
      onPress={() => navigation.setParams({ alertId: alert.id })}
    >
      <Icon name={TONE_ICONS[alert.severity]} color={foreground} />
      <Text
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        color={foreground}
        numberOfLines={2}
        isBold
        style={styles.alertBarText}
      >
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}
