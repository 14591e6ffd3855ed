import { DAY_MS, getCurrentPlans } from '@dosewave/domain';
import isEqual from 'fast-deep-equal';
import { memoizeOne } from 'memoize-one';
import { useMemo } from 'react';
import { useServices } from '../contexts/ClientContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { assignColorIndexes, getDefaultColorIndex } from '../styles/drugColorIndexes.js';
import { useCatalog } from './useCatalog.js';
import { usePatient } from './usePatient.js';

const ACTIVE_PERIOD_MS = 14 * DAY_MS;

/** A custom drug has no ingredients, so its own id takes a colour. */
function getColorIds(drug) {
  const ingredientIds = drug.ingredients.map(({ ingredientId }) => ingredientId);
  return ingredientIds.length > 0 ? ingredientIds : [drug.id];
}

// The result keeps its identity while the active ids do, so a new intake re-renders no colour.
const getColorIndexes = memoizeOne(assignColorIndexes, isEqual);

// Every row of a list asks for colours, so the scan of the history is shared.
const getActiveColorIndexes = memoizeOne((catalog, plans, intakes, clock) => {
  const now = clock.getNow();
  const activeRecords = [
    ...getCurrentPlans({ plans, now }),
    ...intakes.filter((intake) => intake.at >= now - ACTIVE_PERIOD_MS),
  ];
  const drugIds = new Set(activeRecords.map((record) => record.drugId));
  return getColorIndexes([...drugIds].map(catalog.getDrug).filter(Boolean).flatMap(getColorIds));
});

/** Returns the colour of each ingredient and drug. A patient's active ones never share one. */
export function useDrugColors() {
  const { drugColors } = useTheme();
  const { clock } = useServices();
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const intakes = usePatient((patient) => patient.intakes);
  const colorIndexes = getActiveColorIndexes(catalog, plans, intakes, clock);

  return useMemo(() => {
    const getIngredientColor = (id) => drugColors[colorIndexes.get(id) ?? getDefaultColorIndex(id)];
    return { getIngredientColor, getDrugColor: (drug) => getIngredientColor(getColorIds(drug)[0]) };
  }, [colorIndexes, drugColors]);
}
