import { getSources } from '@dosewave/domain';
import { useState } from 'react';
import {
  Banner,
  BottomSheet,
  Icon,
  ListGroup,
  ListRow,
  Text,
} from '../../../components/ui/index.js';
import { SourceLinks } from '../../../components/verdict/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { formatLongDate } from '../../../utils/dateFormats.js';
import { openLink } from '../../../utils/openLink.js';
import { Fact, SideEffects } from './DrugFacts.js';

function getDrugSources({ catalog, drug, ingredients }) {
  const sourceRefs = ingredients.flatMap((ingredient) => [
    ingredient.sourceRef,
    ...Object.values(ingredient.limits.sourceRefs ?? {}),
    ...((drug.covered && catalog.getModel(ingredient.id, drug.release)?.sourceRefs) || []),
  ]);
  return getSources(catalog, [drug.sourceRef, ...sourceRefs]);
}

/** Renders nothing unless a source of the drug's figures was revised after their extraction. */
export function LabelChangeBanner({ drug, ingredients }) {
  const sources = getDrugSources({ catalog: useCatalog(), drug, ingredients });
  if (!sources.some((source) => source.needsReview)) return null;
  return (
    <Banner
      tone="caution"
      title="The label has changed"
      message="The information here has not been compared with the new label yet. Read the full label."
    />
  );
}

/** The warnings, the link to the full label, and the sources behind the drug's figures. */
export function DrugReferences({ drug, ingredients }) {
  const catalog = useCatalog();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const warnings = ingredients.flatMap((ingredient) => ingredient.warnings);
  const label = catalog.getSource(drug.sourceRef);
  const sources = getDrugSources({ catalog, drug, ingredients });

  return (
    <>
      <ListGroup>
        {warnings.length > 0 && (
          <ListRow
            icon="warning"
            iconColor="caution"
            title="Warnings"
            subtitle={[...new Set(warnings.map((warning) => warning.topic))].join(' · ')}
            onPress={() => setOpenSheet('warnings')}
          />
        )}
        {label && (
          <ListRow
            role="link"
            icon="document-text"
            title="Full label"
            subtitle={
              label.version === 0 ? 'DailyMed' : `DailyMed · revised ${formatLongDate(label.date)}`
            }
            indicator={<Icon name="open-outline" />}
            onPress={() => openLink(label.url)}
          />
        )}
        <ListRow
          icon="library"
          title="Sources"
          subtitle="Where these figures come from"
          onPress={() => setOpenSheet('sources')}
        />
      </ListGroup>
      <BottomSheet title="Warnings" isVisible={openSheet === 'warnings'} onClose={closeSheet}>
        {warnings.map(({ topic, text }) => (
          <Fact key={text} title={topic} text={text} />
        ))}
        <SideEffects
          title="Less common side effects"
          ingredients={ingredients}
          frequency="uncommon"
        />
        <SideEffects title="Rare side effects" ingredients={ingredients} frequency="rare" />
      </BottomSheet>
      <BottomSheet title="Sources" isVisible={openSheet === 'sources'} onClose={closeSheet}>
        {drug.isImported && (
          <Text>
            The name, strength and form were copied from the FDA’s product directory without review.
          </Text>
        )}
        {ingredients.length > 0 && (
          <Text>
            An AI model extracted this information from the official labels and published tables
            below. It has had no clinical review.
          </Text>
        )}
        <SourceLinks sources={sources} />
      </BottomSheet>
    </>
  );
}
