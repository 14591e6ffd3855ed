import { ActivityIndicator } from 'react-native';
import { Banner, Button, Row, Text } from '../../../components/ui/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

/** The button that shares `file`, with its progress or error. `exporter` comes from `useExport`. */
export function ExportAction({ exporter, file, variant, onShared }) {
  const { colors, controlHeight } = useTheme();
  const { format, progressText, errorMessage } = exporter;
  const isCurrent = format === file.format;

  async function shareFile() {
    if (await exporter.startExport(file)) onShared?.();
  }

  if (isCurrent && progressText) {
    return (
      <Row style={{ minHeight: controlHeight }}>
        <ActivityIndicator color={colors.brand} aria-hidden />
        <Text aria-live="polite" style={{ flex: 1 }}>
          {progressText}
        </Text>
        <Button variant="text" label="Cancel" onPress={exporter.cancelExport} />
      </Row>
    );
  }

  return (
    <>
      {isCurrent && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant={variant}
        icon="share-outline"
        label={`Share ${file.format.toUpperCase()}`}
        isDisabled={progressText !== null}
        onPress={shareFile}
      />
    </>
  );
}
