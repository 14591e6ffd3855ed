import { useState } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { useDoseActions } from '../../hooks/useDoseActions.js';
import { isEarly, isLate } from './doseStatus.js';

/**
 * Returns the actions of a list of `doses` and the state of its `DoseSheet`. Taking a dose far from
 * its planned time opens that sheet, which asks first.
 */
export function useDoseControls(doses) {
  const { clock } = useServices();
  const { takeDoses, snoozeDoses, skipDoses } = useDoseActions();
  const [selectedIds, setSelectedIds] = useState([]);
  const openDoses = (slotDoses) => setSelectedIds(slotDoses.map((dose) => dose.id));

  function takeOrConfirmDoses(slotDoses) {
    const now = clock.getNow();
    if (slotDoses.some((dose) => isEarly(dose, now) || isLate(dose, now))) openDoses(slotDoses);
    else takeDoses(slotDoses);
  }

  return {
    takeDoses: takeOrConfirmDoses,
    snoozeDoses,
    skipDoses,
    openDoses,
    selectedDoses: doses.filter((dose) => selectedIds.includes(dose.id)),
    closeDoses: () => setSelectedIds([]),
  };
}
