import { useCatalog } from '../../hooks/useCatalog.js';
import { useDrugColors } from '../../hooks/useDrugColors.js';

/** Returns the drug's colour, or a neutral token for an id that the catalog lacks. */
export function useDrugIdColor(drugId) {
  const drug = useCatalog().getDrug(drugId);
  const { getDrugColor } = useDrugColors();
  return drug ? getDrugColor(drug) : 'textMuted';
}
