import { formatInSentence, formatList } from '@dosewave/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  MedicalNotice,
  Row,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useClient } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useSession } from '../../hooks/useSession.js';
import { capitalize } from '../../utils/capitalize.js';
import { CustomDrugSheet } from '../customDrugs/index.js';
import { CoverageBadge } from './components/CoverageBadge.js';
import { DrugFacts } from './components/DrugFacts.js';
import { DrugReferences, LabelChangeBanner } from './components/DrugReferences.js';
import { DrugTiming } from './components/DrugTiming.js';
import { StrengthChoice } from './components/StrengthChoice.js';
import { saveRecentDrug } from './drugs.api.js';
import { formatForm } from './drugText.js';

export function DrugScreen() {
  const { drugId } = useLocalSearchParams();
  const drug = useCatalog().getDrug(drugId);
  if (drug) return <DrugDetail drug={drug} />;
  return (
    <Screen title="Medicine">
      <EmptyState
        icon="search"
        title="Medicine not found"
        message="Go back and search for it by name."
      />
    </Screen>
  );
}

function DrugDetail({ drug }) {
  const router = useRouter();
  const client = useClient();
  const catalog = useCatalog();
  const isPatient = useSession((session) => session.user?.role === 'patient');
  const [isRenaming, setIsRenaming] = useState(false);
  const ingredients = drug.ingredients
    .map(({ ingredientId }) => catalog.getIngredient(ingredientId))
    .filter(Boolean);
  const category = drug.ingredients.length > 1 ? drug.category : ingredients[0]?.category;
  const params = { drugId: drug.id };

  useEffect(() => {
    saveRecentDrug({ client, catalog }, drug);
  }, [client, catalog, drug]);

  const footer = isPatient && (
    <ButtonRow>
      <Button
        label={drug.covered ? 'Simulate' : 'Check a dose'}
        onPress={() => router.dismissTo({ pathname: '/simulate', params })}
      />
      <Button
        variant="secondary"
        label="Add to plan"
        onPress={() => router.push({ pathname: '/plan', params })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={drug.name}
      actions={
        drug.isCustom && (
          <IconButton icon="pencil" label="Rename" onPress={() => setIsRenaming(true)} />
        )
      }
      footer={footer}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption">
          {capitalize([category, formatForm(drug)].filter(Boolean).join(' · '))}
        </Text>
        <CoverageBadge drug={drug} />
      </Row>
      <ExpiryBanner />
      {!drug.isCustom && <LabelChangeBanner drug={drug} ingredients={ingredients} />}
      <StrengthChoice drug={drug} onChange={({ id }) => router.setParams({ drugId: id })} />
      {drug.covered ? (
        <DrugTiming drug={drug} />
      ) : (
        <CoverageNote drug={drug} ingredients={ingredients} />
      )}
      {(ingredients.length > 0 || drug.brandNames.length > 0) && (
        <DrugFacts drug={drug} ingredients={ingredients} />
      )}
      {!drug.isCustom && <DrugReferences drug={drug} ingredients={ingredients} />}
      <MedicalNotice />
      {isRenaming && <CustomDrugSheet customDrug={drug} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

function CoverageNote({ drug, ingredients }) {
  if (!drug.isReviewed) {
    const unknownNames = drug.ingredients
      .filter(({ ingredientId }) => !ingredients.some(({ id }) => id === ingredientId))
      .map(({ name }) => formatInSentence(name));
    const knownNames = ingredients.map(({ name }) => formatInSentence(name));
    const scopeText =
      unknownNames.length > 0 && knownNames.length > 0
        ? ` The side effects and warnings below are for ${formatList(knownNames)} only.`
        : '';
    return (
      <Banner
        tone="caution"
        title={unknownNames.length > 0 && `No information on ${formatList(unknownNames)} yet`}
        message={`You can record and plan this medicine, but Dosewave cannot fully check it. Ask a pharmacist about its dose and interactions.${scopeText}`}
      />
    );
  }
  const reason = ingredients[0]?.uncoveredReason ?? 'There is no curve for this form.';
  return <Banner message={`${reason} You can still record it and check it for interactions.`} />;
}
