import { isAnswered } from '@dosewave/domain';
import { useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../../utils/haptics.js';
import { createStyles, SWIPE_ACTION_WIDTH } from '../AgendaScreen.style.js';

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
export function SwipeableDose({ dose, controls, children }) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);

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
      onSwipeableWillOpen={(direction) =>
        direction === 'right' ? runAction(controls.takeDoses) : playSelectionHaptic()
      }
    >
      {children}
    </ReanimatedSwipeable>
  );
}
