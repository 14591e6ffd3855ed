import { useDrugColors } from '../../hooks/useDrugColors.js';
import { IconTile } from '../ui/index.js';

/** A drug's icon in its colour. `drug` is null for an id that the catalog lacks. */
export function DrugTile({ drug, size }) {
  const { getDrugColor } = useDrugColors();
  if (!drug) return <IconTile name="medical" color="textMuted" size={size} />;
  return (
    <IconTile
      name={drug.unitVolumeMl ? 'water' : 'medical'}
      color={getDrugColor(drug)}
      size={size}
    />
  );
}
