import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';
import { lightTheme } from '../../../styles/theme.js';
import { showToast } from '../../../utils/toast.js';

const GAP = lightTheme.spacing.md;

/** The event bubbles to the nearest ancestor of `element` that has `onLayout`. */
const setContainerHeight = (element, height) =>
  fireEventAsync(element, 'layout', { nativeEvent: { layout: { height } } });

async function renderToast(url) {
  await renderPatientApp({ url });
  await act(async () => showToast({ message: 'Saved' }));
}

it("stays above a screen's footer", async () => {
  await renderToast('/intake');

  await setContainerHeight(screen.getByRole('button', { name: 'Record as taken' }), 200);

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 200 + GAP });
});

it('stays above the tab bar', async () => {
  await renderToast('/you');

  await setContainerHeight(screen.getByRole('tab', { name: 'You' }), 120);

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 120 + GAP });
});

it('ignores the tab bar once another screen covers it', async () => {
  await renderToast('/you');
  await setContainerHeight(screen.getByRole('tab', { name: 'You' }), 120);

  await pressButton(/^Settings/);

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: GAP });
});

it('ignores a press on its action as it opens', async () => {
  await renderPatientApp({ url: '/you' });
  const onPress = jest.fn();
  act(() => showToast({ message: 'Saved', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByText('Undo', { includeHiddenElements: true }));

  expect(onPress).not.toHaveBeenCalled();
});
