import { Card, IconTile, Row, Text } from '../../../components/ui/index.js';

export function TopicCard({ icon, title, text }) {
  return (
    <Card gap="sm">
      <Row>
        <IconTile name={icon} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{text}</Text>
    </Card>
  );
}
