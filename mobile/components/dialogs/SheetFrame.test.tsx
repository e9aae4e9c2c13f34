import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TextBox } from '../form/TextBox';
import SheetFrame from './SheetFrame';

// The source, as Metro takes it. In the CommonJS build a worklet captures the whole of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

test("on a phone the sheet uses its keyboard-aware input, and answers Android's back button", () => {
  const [onClose, onChangeText] = [jest.fn(), jest.fn()];
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetFrame title="Record payment" onClose={onClose}>
        <TextBox label="Amount" onChangeText={onChangeText} />
      </SheetFrame>
    </SafeAreaInsetsContext>,
  );
  expect(screen.UNSAFE_getByType(BottomSheetTextInput.type).props['aria-label']).toBe('Amount');
  fireEvent.changeText(screen.getByLabelText('Amount'), '400');
  expect(onChangeText).toHaveBeenCalledWith('400');

  expect(onClose).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});
