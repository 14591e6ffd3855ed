import { Avatar, Badge, ListRow } from '../../../components/ui/index.js';
import { useLinkStatus } from '../useLinkStatus.js';

export function LinkRow({ link, onPress }) {
  const { badge, caption } = useLinkStatus(link);
  const isActive = link.status === 'active';
  const title = isActive ? link.hcpName : link.hcpEmail;
  return (
    <ListRow
      icon={isActive ? undefined : 'mail'}
      iconColor="textMuted"
      leading={<Avatar name={title} />}
      title={title}
      subtitle={caption}
      trailing={<Badge {...badge} />}
      aria-label={`${title}. ${badge.label}. ${caption}`}
      onPress={onPress}
    />
  );
}
