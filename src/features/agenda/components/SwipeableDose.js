import { isAnswered } from '@dosewave/domain';
import { useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../../utils/haptics.js';
import { createStyles, SWIPE_ACTION_WIDTH } from '../AgendaScreen.style.js';
import { DoseRow } from './DoseRow.js';

/** Hidden from screen readers, which get the same actions on the row. */
function SwipeAction({ label, icon, color, backgroundColor, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      style={[styles.swipeAction, { backgroundColor: colors[backgroundColor] }]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color} isBold>
        {label}
      </Text>
    </Touchable>
  );
}

/** A swipe to the right takes `dose`; one to the left reveals Snooze and Skip. */
export function SwipeableDose({ dose, timeText, controls }) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);
  const hasDraggedRef = useRef(false);

  function handleTouchStart() {
    hasDraggedRef.current = false;
    return false;
  }

  // The row moves with the finger, so the release that ends a swipe can also arrive as a press.
  function handleRowPress(doses) {
    if (!hasDraggedRef.current) controls.openDoses(doses);
    hasDraggedRef.current = false;
  }

  function runAction(action) {
    swipeableRef.current.close();
    action([dose]);
  }

  const renderTakeAction = () => (
    <SwipeAction label="Take" icon="checkmark-circle" color="onBrand" backgroundColor="brand" />
  );
  const renderOtherActions = () => (
    <Row gap="none" align="stretch">
      <SwipeAction
        label="Snooze"
        icon="alarm"
        color="info"
        backgroundColor="infoSurface"
        onPress={() => runAction(controls.snoozeDoses)}
      />
      <SwipeAction
        label="Skip"
        icon="remove-circle"
        color="text"
        backgroundColor="outline"
        onPress={() => runAction(controls.skipDoses)}
      />
    </Row>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isAnswered(dose)}
      // The whole width, so that a slanted scroll does not record a dose.
      leftThreshold={SWIPE_ACTION_WIDTH}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.swipeableRow}
      renderLeftActions={renderTakeAction}
      renderRightActions={renderOtherActions}
      onSwipeableOpenStartDrag={() => {
        hasDraggedRef.current = true;
      }}
      onSwipeableWillOpen={(direction) =>
        direction === 'right' ? runAction(controls.takeDoses) : playSelectionHaptic()
      }
    >
      <View onStartShouldSetResponderCapture={handleTouchStart}>
        <DoseRow
          dose={dose}
          timeText={timeText}
          controls={{ ...controls, openDoses: handleRowPress }}
        />
      </View>
    </ReanimatedSwipeable>
  );
}
