import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { renderUi } from '../testing/render';
import { Button, confirm, Sheet, Text, toast } from '.';

const QUESTION = { title: 'Delete it?', message: 'It is gone for good.', confirmTitle: 'Delete' };
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function ask(): Promise<boolean> {
  let answer!: Promise<boolean>;
  act(() => void (answer = confirm(QUESTION)));
  return answer;
}

function SheetOpener({ onSave }: { onSave: () => void }) {
  const [visible, setVisible] = useState(false);
  const save = () => {
    onSave();
    setVisible(false);
  };
  return (
    <>
      <Button title="Open" onPress={() => setVisible(true)} />
      <Sheet visible={visible} title="Edit" onClose={() => setVisible(false)}>
        <Text>Inside</Text>
        <Button title="Save" onPress={save} />
      </Sheet>
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s answers a question with %s', async (button, expected) => {
  renderUi(<Text>Page</Text>);
  const answer = ask();
  press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('a question that another replaces counts as declined', async () => {
  renderUi(<Text>Page</Text>);
  const first = ask();
  void ask();
  expect(await first).toBe(false);
});

test('a question asked as its sheet closes can still be answered', async () => {
  let answer: Promise<boolean> | undefined;
  renderUi(<SheetOpener onSave={() => (answer = confirm(QUESTION))} />);
  press('Open');
  press('Save');
  press('Delete');
  expect(await answer).toBe(true);
  act(() => jest.advanceTimersByTime(300));
  expect(screen.queryByText('Inside')).toBeNull();
});

test('a tap outside a sheet puts the keyboard away first, and only then closes it', () => {
  const onClose = jest.fn();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  renderUi(
    <Sheet visible title="Edit" onClose={onClose}>
      <Text>Inside</Text>
    </Sheet>,
  );
  fireEvent.press(screen.getByTestId('sheet-backdrop'));
  expect(KeyboardController.dismiss).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(screen.getByTestId('sheet-backdrop'));
  expect(onClose).toHaveBeenCalled();
});

test('a toast outlives the sheet that showed it, then goes', () => {
  renderUi(<SheetOpener onSave={() => toast.success('Saved')} />);
  press('Open');
  press('Save');
  act(() => jest.advanceTimersByTime(300));
  expect(screen.queryByText('Inside')).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test("a toast's action runs once and dismisses it", () => {
  const onPress = jest.fn();
  renderUi(<Text>Page</Text>);
  act(() => toast.info('Closed', { action: { title: 'Undo', onPress } }));
  press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Closed')).toBeNull();
});
