import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ActionBar } from './ActionBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

function setWindowSize(size) {
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
}

/** Returns the distance that a form keeps between the caret and the keyboard. */
function measureCaretOffset({ windowSize, barHeight }) {
  setWindowSize(windowSize);
  render(
    <Screen>
      <ScreenScrollView />
      <ActionBar>
        <Text>Save</Text>
      </ActionBar>
    </Screen>,
  );
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: barHeight } } });
  return screen.UNSAFE_getByType(ScrollView).props.bottomOffset;
}

async function renderSheetWithKeyboard(windowSize) {
  setWindowSize(windowSize);
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));
  await renderAsync(
    <SheetContent title="Filter" footer={<Text>Apply</Text>} onClose={jest.fn()} />,
  );
}

test('the caret stays above an action bar that a banner has made taller', () => {
  expect(measureCaretOffset({ windowSize: PORTRAIT, barHeight: 200 })).toBeGreaterThan(200);
});

test('in landscape, the action bar takes no room above the keyboard', () => {
  expect(measureCaretOffset({ windowSize: LANDSCAPE, barHeight: 76 })).toBeLessThan(76);
});

test("in portrait, a sheet's footer stays above the keyboard", async () => {
  await renderSheetWithKeyboard(PORTRAIT);

  expect(screen.getByText('Apply')).toBeOnTheScreen();
});

test("in landscape, a sheet's footer leaves the room above the keyboard to the input", async () => {
  await renderSheetWithKeyboard(LANDSCAPE);

  expect(screen.queryByText('Apply')).not.toBeOnTheScreen();
});
