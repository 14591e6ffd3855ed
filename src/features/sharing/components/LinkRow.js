import { Avatar, ListRow, Text } from '../../../components/ui/index.js';
import { useLinkStatus } from '../useLinkStatus.js';

export function LinkRow({ link, onPress }) {
  const { label, color, icon, detail } = useLinkStatus(link);
  const name = link.hcpName ?? link.hcpEmail;
  // A zero-width space lets a long address wrap at its @ instead of inside a word.
  const title = link.hcpName ?? link.hcpEmail.replace('@', '\u200B@');
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      leading={<Avatar name={name} />}
      title={title}
      subtitle={link.hcpSpecialty}
      aria-label={`${name}. ${label}, ${detail}`}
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
