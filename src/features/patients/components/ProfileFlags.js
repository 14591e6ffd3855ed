import { Icon, Row, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { getProfileFlags } from '../../../utils/describeProfile.js';

/** The mirrored patient's allergies and conditions that restrict what can be prescribed. */
export function ProfileFlags(textProps) {
  const catalog = useCatalog();
  const profile = usePatient((patient) => patient.profile);
  const flags = profile ? getProfileFlags(profile, catalog) : [];
  if (flags.length === 0) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={TONE_ICONS.caution} size={16} color="caution" />
      <Text variant="caption" color="caution" isBold {...textProps}>
        {flags.join(' · ')}
      </Text>
    </Row>
  );
}
