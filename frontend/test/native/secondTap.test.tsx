import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';

jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('react-native-paper', () => ({ ActivityIndicator: () => null }));

const acted = jest.fn();
const button = (name) => screen.getByRole('button', { name });
const tap = (control, pageX = 100, pageY = 600) => fireEvent.press(control, { nativeEvent: { pageX, pageY } });
const wait = (ms) => void act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  acted.mockClear();
});
afterEach(() => wait(1000));

function Steps() {
  const [started, setStarted] = useState(false);
  return started ? (
    <Button key="help" label="Help" onPress={acted} />
  ) : (
    <Button label="Start" onPress={() => setStarted(true)} />
  );
}

test.each([0, 150, 400])('a button that takes another’s place ignores a tap %i ms later', (gap) => {
  render(<Steps />);
  tap(button('Start'));
  wait(gap);
  tap(button('Help'), 110, 590);
  expect(acted).not.toHaveBeenCalled();
});

test('a tap elsewhere counts at once', () => {
  render(<Steps />);
  tap(button('Start'));
  tap(button('Help'), 100, 520);
  expect(acted).toHaveBeenCalledTimes(1);
});

test('tapping on and on gets through', () => {
  render(<Steps />);
  tap(button('Start'));
  for (let taps = 0; taps < 3; taps++) {
    wait(200);
    tap(button('Help'));
  }
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a button acts once and says that it is holding back, while a stepper repeats', () => {
  const step = jest.fn();
  render(
    <>
      <Button label="Save" onPress={acted} />
      <IconButton label="More" icon="add" onPress={step} />
    </>,
  );
  tap(button('Save'));
  tap(button('Save'), 200);
  expect(acted).toHaveBeenCalledTimes(1);
  expect(button('Save')).toBeDisabled();
  expect(button('Save')).not.toHaveStyle({ opacity: 0.45 });
  wait(600);
  expect(button('Save')).toBeEnabled();

  for (let taps = 0; taps < 3; taps++) tap(button('More'));
  expect(step).toHaveBeenCalledTimes(3);
});

test('the hold starts again when slow work ends', () => {
  const { rerender } = render(<Button label="Acknowledge" onPress={() => {}} />, { wrapper: View });
  tap(button('Acknowledge'));
  rerender(<Button label="Acknowledge" busy onPress={() => {}} />);
  wait(5000);
  rerender(<Button key="next" label="Acknowledge" onPress={acted} />);
  wait(400);
  tap(button('Acknowledge'));
  expect(acted).not.toHaveBeenCalled();
  wait(200);
  tap(button('Acknowledge'));
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a sheet’s backdrop ignores the second tap of the press that opened it', () => {
  const { rerender } = render(<Button label="Open" onPress={() => {}} />, { wrapper: View });
  tap(button('Open'));
  rerender(<Sheet visible title="Sure?" onClose={acted} />);
  const backdrop = screen.UNSAFE_getAllByProps({ tabIndex: -1 }).at(-1);
  tap(backdrop);
  expect(acted).not.toHaveBeenCalled();
  wait(600);
  tap(backdrop);
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a field submits once, not while its form is busy, and again after a correction', () => {
  const form = (busy) => (
    <>
      <Field label="Name" onSubmitEditing={acted} />
      <Button label="Create" busy={busy} onPress={acted} />
    </>
  );
  const submit = () => fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  const { rerender } = render(form(false));
  submit();
  submit();
  rerender(form(true));
  wait(5000);
  submit();
  tap(button('Create'));
  expect(acted).toHaveBeenCalledTimes(1);

  rerender(form(false));
  fireEvent.changeText(screen.getByLabelText('Name'), 'North');
  submit();
  expect(acted).toHaveBeenCalledTimes(2);
});
