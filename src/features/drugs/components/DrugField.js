import { useState } from 'react';
import { DrugTile } from '../../../components/dose/index.js';
import {
  AdaptiveRow,
  Button,
  Column,
  Field,
  FieldButton,
  Text,
} from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../DrugSearchScreen.style.js';
import { formatProduct } from '../drugText.js';
import { DrugPickerSheet } from './DrugPickerSheet.js';

/** Shows the chosen `drug`, or a button to choose one while it is null. */
export function DrugField({ drug, error, onChange }) {
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Field error={error}>
      {drug ? (
        <AdaptiveRow>
          <DrugTile drug={drug} />
          <Column gap="none" isFlexible>
            <Text variant="label">{drug.name}</Text>
            <Text variant="caption">{formatProduct(drug)}</Text>
          </Column>
          <Button
            variant="text"
            label="Change"
            aria-label="Change medicine"
            style={styles.changeButton}
            onPress={openPicker}
          />
        </AdaptiveRow>
      ) : (
        <FieldButton
          label="Medicine"
          icon="search"
          placeholder="Choose a medicine"
          hasError={Boolean(error)}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <DrugPickerSheet onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
