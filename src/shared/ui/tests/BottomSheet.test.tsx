import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, type HostInstance, ScrollView, TextInput } from 'react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { pressButton } from '../../../../dev/testing/interactions';
import { BottomSheet, Button, useConfirm } from '..';
import { KitProviders } from './KitProviders';

function ItemSheet({ onClose }: { onClose(): void }) {
  const confirm = useConfirm();
  return (
    <BottomSheet title="Item" onClose={onClose}>
      <Button
        label="Remove item"
        onPress={() => confirm({ title: 'Remove this item?', message: 'Slab', confirmLabel: 'Remove' })}
      />
    </BottomSheet>
  );
}

function buildSheet(phone: FakePhone, onClose = jest.fn()) {
  return (
    <KitProviders phone={phone}>
      <ItemSheet onClose={onClose} />
    </KitProviders>
  );
}

describe('the back action', () => {
  test("calls the sheet's latest onClose", () => {
    const phone = new FakePhone();
    const onClose = jest.fn();
    render(buildSheet(phone));
    screen.rerender(buildSheet(phone, onClose));

    phone.pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes only the dialog after the sheet below it renders again', async () => {
    const phone = new FakePhone();
    const onClose = jest.fn();
    render(buildSheet(phone));
    await pressButton('Remove item');
    screen.rerender(buildSheet(phone, onClose));

    phone.pressBack();

    expect(onClose).not.toHaveBeenCalled();
    await waitFor(() => expect(screen.queryByText('Remove this item?')).not.toBeOnTheScreen());
  });
});

describe('when the keyboard shrinks the viewport to 200 points', () => {
  function showKeyboard({ inputTop, inputHeight }: { inputTop: number; inputHeight: number }) {
    render(buildSheet(new FakePhone()));
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, inputHeight),
    } as HostInstance);
    fireEvent(screen.getByText('Remove item'), 'layout', { nativeEvent: { layout: { height: 200 } } });
    DeviceEventEmitter.emit('keyboardDidShow', {});
  }

  afterEach(() => {
    jest.mocked(TextInput.State.currentlyFocusedInput).mockRestore();
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  });

  test('scrolls a covered input and its error line into view', () => {
    showKeyboard({ inputTop: 300, inputHeight: 48 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 192 });
  });

  test('scrolls to the top of an input that is taller than the viewport', () => {
    showKeyboard({ inputTop: 300, inputHeight: 400 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
  });

  test('does not scroll for a visible input', () => {
    showKeyboard({ inputTop: 30, inputHeight: 48 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
