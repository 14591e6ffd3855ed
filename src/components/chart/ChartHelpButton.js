import { useState } from 'react';
import { BottomSheet, Column, IconButton, IconTile, Row, Text } from '../ui/index.js';

const TOPICS = [
  {
    icon: 'pulse',
    title: 'The line is the level in the blood',
    text: 'It is solid for doses taken and dashed for planned ones. In Simulate, the thin line leaves out the new dose.',
  },
  {
    icon: 'reorder-two',
    title: 'The green band is where it works',
    text: 'For a medicine that builds up over days, it is the usual range. Being below it is no reason to take more.',
  },
  {
    icon: 'body',
    title: 'It follows the profile',
    text: 'Weight sets how high the level rises. Kidney or liver problems make it fall more slowly.',
  },
  {
    icon: 'flask',
    title: 'It is an estimate, not a blood test',
    text: 'It uses averages from official labels and published studies. Food, genes and other medicines can make the real level much higher or lower.',
  },
];

/** Opens a sheet that explains the chart and the limits of its estimate. */
export function ChartHelpButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="information-circle-outline"
        label="About this estimate"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title="About this estimate" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {TOPICS.map(({ icon, title, text }) => (
          <Row key={title} align="flex-start">
            <IconTile name={icon} />
            <Column gap="none" isFlexible>
              <Text variant="label">{title}</Text>
              <Text color="textMuted">{text}</Text>
            </Column>
          </Row>
        ))}
      </BottomSheet>
    </>
  );
}
