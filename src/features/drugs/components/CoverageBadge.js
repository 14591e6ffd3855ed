import { Badge } from '../../../components/ui/index.js';

export function CoverageBadge({ drug }) {
  if (drug.isCustom) return <Badge label="Added by you" />;
  return drug.covered ? (
    <Badge tone="brand" icon="pulse" label="Modelled" />
  ) : (
    <Badge label="Not yet modelled" />
  );
}
