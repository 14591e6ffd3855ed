import { View } from 'react-native';

import { ListGroup, ListRow, SegmentedControl } from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { UNIT_SYSTEM_OPTIONS } from '../../../utils/describeProfile.js';
import { createStyles } from '../SettingsScreen.style.js';
import { useUpdateSettings } from '../useUpdateSettings.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettings({ user }) {
  const client = useClient();
  const updateSettings = useUpdateSettings();
  const themeMode = usePreferences((preferences) => preferences.themeMode);

  return (
    <ListGroup title="Display">
      <ChoiceRow
        icon="color-palette"
        title="Theme"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={(value) => client.setPreferences({ themeMode: value })}
      />
      {user.role !== 'admin' && (
        <ChoiceRow
          icon="scale"
          title="Units"
          subtitle="For weight and height"
          options={UNIT_SYSTEM_OPTIONS}
          value={user.settings.unitSystem}
          onChange={(unitSystem) => updateSettings({ unitSystem })}
        />
      )}
    </ListGroup>
  );
}

function ChoiceRow({ options, value, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.choiceControl}>
        <SegmentedControl
          label={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
    </View>
  );
}
