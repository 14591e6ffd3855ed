import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  Icon,
  IconButton,
  Text,
  TONE_ICONS,
  Touchable,
} from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { playWarningHaptic } from '../../../utils/haptics.js';
import { createStyles } from './DangerBanner.style.js';
import { getPatientAlerts } from '../linkSummaries.js';
import { usePatientLinks } from '../PatientLinksContext.js';
import { useOpenMirror } from '../useOpenMirror.js';

/** Shows over any screen each danger alert that reaches a professional while the app is open. */
export function DangerBanner() {
  const links = usePatientLinks();
  if (!links) return null;
  const alerts = getPatientAlerts(links).filter(
    ({ severity, isUnviewed }) => severity === 'danger' && isUnviewed,
  );
  return <NewAlerts alerts={alerts} />;
}

function NewAlerts({ alerts }) {
  // The patient list already shows the alerts that were there when the app opened.
  const [dismissedIds, setDismissedIds] = useState(() => alerts.map(({ id }) => id));
  const alert = alerts.find(({ id }) => !dismissedIds.includes(id));
  if (!alert) return null;
  return (
    <AlertBanner
      key={alert.id}
      alert={alert}
      onDismiss={() => setDismissedIds([...dismissedIds, alert.id])}
    />
  );
}

function AlertBanner({ alert: { id, patientId, patientName, title }, onDismiss }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const openMirror = useOpenMirror();
  const label = `New danger alert for ${patientName}: ${title}`;

  useEffect(() => {
    playWarningHaptic();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  function openAlert() {
    onDismiss();
    openMirror({ patientId, alertId: id });
  }

  return (
    <Animated.View entering={FadeInUp} style={[styles.banner, { top: insets.top }]}>
      <Touchable aria-label={label} style={styles.target} onPress={openAlert}>
        <Icon name={TONE_ICONS.danger} size={28} color="dangerSurface" />
        <Column gap="none" isFlexible>
          <Text color="dangerSurface" numberOfLines={1} isBold>
            {patientName}
          </Text>
          <Text variant="caption" color="dangerSurface" numberOfLines={2}>
            Danger: {title}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        color="dangerSurface"
        label="Dismiss"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}
