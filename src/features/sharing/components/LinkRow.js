import { Avatar, ListRow, Text } from '../../../components/ui/index.js';
import { useLinkStatus } from '../useLinkStatus.js';

export function LinkRow({ link, onPress }) {
  const { label, color, icon, detail } = useLinkStatus(link);
  const title = link.hcpName ?? link.hcpEmail;
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      leading={<Avatar name={title} />}
      title={title}
      subtitle={link.hcpSpecialty}
      aria-label={`${title}. ${label}, ${detail}`}
      onPress={onPress}
    >
      <Text variant="caption">
        <Text variant="caption" color={color} isBold>
          {label}
        </Text>
        {` · ${detail}`}
      </Text>
    </ListRow>
  );
}
