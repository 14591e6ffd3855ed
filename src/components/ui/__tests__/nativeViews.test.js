import { act, fireEventAsync, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton } from '../../../../test/support/screenActions.js';
import { KeyboardSafeView } from '../KeyboardSafeView.js';
import { SelectField } from '../SelectField.js';

// The library selects its platform's file at build time; a plain view runs under both presets.
jest.mock('@react-native-picker/picker', () => {
  const { View } = jest.requireActual('react-native');
  return { Picker: Object.assign((props) => <View {...props} />, { Item: View }) };
});

const WARNING_TITLE = 'This dose could be harmful';

/** Renders Home with a due dose that would exceed the daily limit. */
function renderBeforeOverdose() {
  return renderPatientApp({
    url: '/home',
    now: getParisAt('02-01 08:00'),
    records: {
      plans: [buildPlan({ startDate: '2027-02-01' })],
      intakes: [buildIntake({ doseMg: 1000, at: getParisAt('02-01 01:00') })],
    },
  });
}

describe('a press on the scrim', () => {
  it('closes a sheet', async () => {
    await renderBeforeOverdose();
    await pressButton('About this estimate');
    await fireEventAsync.press(screen.getByTestId('sheet-scrim'));

    expect(screen.queryByText('About this estimate')).toBeNull();
  });

  it('leaves a danger warning open', async () => {
    await renderBeforeOverdose();
    await pressButton('Take Drug A 400 mg');
    await fireEventAsync.press(screen.getByTestId('sheet-scrim'));

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });
});

describe('a second sheet is a modal only on Android', () => {
  const SecondWindow = Platform.select({ ios: FullWindowOverlay, android: Modal });
  const getSecondWindow = () => within(screen.UNSAFE_getAllByType(SecondWindow).at(-1));

  it('for a danger warning that opens beside another sheet', async () => {
    await renderBeforeOverdose();
    await pressButton('About this estimate');
    await pressButton('Take Drug A 400 mg');

    expect(getSecondWindow().getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('for a custom drug, which closes together with the drug picker', async () => {
    await renderPatientApp({ url: '/simulate' });
    await pressButton('Choose a medicine');
    await enterText('Search by name or brand', 'Herbal tea');
    await pressButton('Add your own medicine');

    expect(getSecondWindow().getByText('Save medicine')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  let replacement;
  beforeEach(() => {
    replacement = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacement.restore());

  // In an 800 dp window, with system bars of 72 dp in all and a keyboard of 300 dp.
  const emitKeyboardEvent = (name, screenY) =>
    act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));

  async function renderWithKeyboard() {
    render(<KeyboardSafeView testID="frame" />);
    await fireEventAsync(screen.getByTestId('frame'), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: 800 } },
    });
    await emitKeyboardEvent('keyboardDidShow', 500);
  }

  it('pads the content by the height of the open keyboard', async () => {
    await renderWithKeyboard();

    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 300 });
  });

  it('leaves no padding once the keyboard has closed', async () => {
    await renderWithKeyboard();
    await emitKeyboardEvent('keyboardDidHide', 728);

    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 0 });
  });

  it('gives the dropdown no outline, which would crash it', () => {
    render(<SelectField label="Sex" options={[]} value="" onChange={jest.fn()} />);

    expect(JSON.stringify(screen.getByLabelText('Sex').props.style)).not.toContain('outline');
  });
});
