import { Badge, Card, Column, Row, Text } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';

/** A combination has its own text; any other drug uses its ingredient's. */
export function DrugFacts({ drug, ingredients }) {
  const { use, usualDose, missedDose } =
    drug.ingredients.length > 1 ? drug : (ingredients[0] ?? {});
  return (
    <Card gap="lg">
      <Fact title="What it is for" text={use} />
      {drug.isReviewed && <Fact title="Usual dose" text={usualDose} />}
      {drug.isReviewed && <Fact title="If you miss a dose" text={missedDose} />}
      <SideEffects title="Common side effects" ingredients={ingredients} frequency="common" />
      <Fact title="Also sold as" text={drug.brandNames.join(', ')} />
    </Card>
  );
}

export function Fact({ title, text }) {
  if (!text) return null;
  return (
    <Column gap="xs">
      <Text role="heading" isBold>
        {title}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}

export function SideEffects({ title, ingredients, frequency }) {
  const catalog = useCatalog();
  const terms = ingredients
    .flatMap((ingredient) => catalog.getSideEffects(ingredient.id))
    .filter((sideEffect) => sideEffect.frequency === frequency)
    .map((sideEffect) => sideEffect.term);

  if (terms.length === 0) return null;
  return (
    <Column gap="sm">
      <Text role="heading" isBold>
        {title}
      </Text>
      <Row gap="sm" isWrapping>
        {[...new Set(terms)].map((term) => (
          <Badge key={term} label={term} />
        ))}
      </Row>
    </Column>
  );
}
