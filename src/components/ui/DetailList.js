import { Fragment } from 'react';
import { Column, Divider, Row } from './Layout.js';
import { Text } from './Text.js';

/** Labelled values, one a line. `details` is `[{ label, value }]`. */
export function DetailList({ details }) {
  return (
    <Column>
      {details.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Row accessible gap="xs" justify="space-between" isWrapping>
            <Text color="textMuted">{label}</Text>
            <Text variant="label" selectable style={{ maxWidth: '100%' }}>
              {value}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}
