import { render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BottomSheet } from '../BottomSheet.js';
import { Text } from '../Text.js';

it('keeps an amount on the same line as its unit', () => {
  render(<Text>Take 500 mg now</Text>);

  expect(
    screen.getByText('Take 500\u00A0mg now', { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

it('lets a long email address wrap between its parts', () => {
  render(<Text>Sent to first.last@example.com.</Text>);

  expect(screen.getByText('Sent to first\u200B.last\u200B@example.com.')).toBeOnTheScreen();
});

it('leaves a selectable email address unchanged', () => {
  render(<Text selectable>first.last@example.com</Text>);

  expect(screen.getByText('first.last@example.com')).toBeOnTheScreen();
});

describe("a sheet's footer", () => {
  function renderScrollingContent(fontScale) {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
    render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <BottomSheet title="Warning" footer={<Text>Confirm</Text>} />
      </SafeAreaInsetsContext>,
    );
    return within(screen.UNSAFE_getByType(ScrollView));
  }

  it('is fixed at the default text size', () => {
    expect(renderScrollingContent(1).queryByText('Confirm')).toBeNull();
    expect(screen.getByText('Confirm')).toBeOnTheScreen();
  });

  it('scrolls with the content at 200% text', () => {
    expect(renderScrollingContent(2).getByText('Confirm')).toBeOnTheScreen();
  });
});
