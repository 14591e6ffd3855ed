import { formatAge, formatNumber, formatWeight } from '@dosewave/domain';
import {
  BottomSheet,
  Icon,
  ListGroup,
  ListRow,
  Row,
  SectionTitle,
  Text,
} from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useUnitSystem } from '../../../hooks/useUnitSystem.js';
import { capitalize } from '../../../utils/capitalize.js';
import { formatYesNo } from '../../../utils/describeProfile.js';

function formatProfileValues({ profile, unitSystem, now }) {
  const { weightKg, birthDate, crClMlMin, hepatic, allergyIds } = profile;
  return {
    weightKg: formatWeight(weightKg, unitSystem),
    birthDate: formatAge(birthDate, now),
    crClMlMin: crClMlMin === null ? 'Not entered' : `${formatNumber(crClMlMin)} mL/min`,
    hepatic: hepatic === 'none' ? 'Normal' : `${capitalize(hepatic)} problems`,
    smoker: formatYesNo(profile.smoker),
    pregnant: formatYesNo(profile.pregnant),
    allergyIds: allergyIds.length === 0 ? 'None' : `${allergyIds.length} recorded`,
  };
}

/** Lists what a verdict covers, what it leaves out, and how the profile changed it. */
export function ChecksSheet({ checks: { items, profileValues }, onClose }) {
  const profile = usePatient((patient) => patient.profile);
  const valueTexts = formatProfileValues({ profile, unitSystem: useUnitSystem(), now: useNow() });

  return (
    <BottomSheet title="What was checked" onClose={onClose}>
      <CheckList
        title="Checked"
        icon="checkmark-circle"
        color="brand"
        items={items.filter((item) => item.isChecked)}
      />
      <CheckList
        title="Not checked"
        icon="remove-circle-outline"
        items={items.filter((item) => !item.isChecked)}
      />
      <ListGroup title="From your profile">
        {profileValues.map(({ field, label, effect }) => (
          <ListRow
            key={field}
            title={label}
            subtitle={effect}
            trailing={<Text>{valueTexts[field]}</Text>}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

function CheckList({ title, icon, color, items }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {items.map(({ name, text }) => (
        <Row key={name} gap="sm" align="flex-start">
          <Icon name={icon} color={color} />
          <Text>{text}</Text>
        </Row>
      ))}
    </>
  );
}
