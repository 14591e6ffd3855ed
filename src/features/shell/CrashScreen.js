import { Column, EmptyState, Screen } from '../../components/ui/index.js';
import { ThemeProvider } from '../../contexts/ThemeContext.js';

/** Replaces the app after a rendering error, so that a failed check never leaves a stale verdict. */
export function CrashScreen({ retry }) {
  return (
    <ThemeProvider>
      <Screen>
        <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
          <EmptyState
            icon="alert-circle"
            color="danger"
            title="Something went wrong"
            message="Dosewave could not show this screen. Your records are kept. If you were checking a dose, treat it as not checked."
            action={{ label: 'Try again', onPress: retry }}
          />
        </Column>
      </Screen>
    </ThemeProvider>
  );
}
