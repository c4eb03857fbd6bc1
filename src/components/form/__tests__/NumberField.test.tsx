import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ProfileContext } from '../../../data/contexts';
import { ToastContext } from '../../overlays/ToastContext';
import { NumberField } from '../NumberField';

jest.mock('../../../crashReporting', () => ({
  reportUnexpectedError: jest.fn(),
}));

const TILLER_PROPS = {
  label: 'Tiller',
  storedUnit: 'mm',
  range: { min: -25, max: 25 },
};

function renderField(units, initialValue, props = {}) {
  const handleChange = jest.fn(value => value);
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    return (
      <NumberField
        {...TILLER_PROPS}
        {...props}
        value={value}
        onChange={newValue => setValue(handleChange(newValue))}
      />
    );
  }
  render(
    <ProfileContext value={{ units }}>
      <ToastContext value={jest.fn()}>
        <ControlledField />
      </ToastContext>
    </ProfileContext>,
  );
  return { input: screen.getByLabelText('Tiller'), handleChange };
}

test('a converted value changes only on typing', () => {
  const { input, handleChange } = renderField('imperial', 4);
  expect(input).toHaveDisplayValue('0.16');
  fireEvent(input, 'focus');
  fireEvent(input, 'blur');
  expect(handleChange).not.toHaveBeenCalled();

  fireEvent.changeText(input, '-0,125');
  expect(handleChange).toHaveBeenLastCalledWith(-3.175);
  expect(input).toHaveDisplayValue('-0,125');
});

test.each([
  ['metric', '26', {}, 'Enter a number from -25 to 25 mm.'],
  ['metric', '4 cm', {}, 'Enter a number from -25 to 25 mm.'],
  ['metric', '4 m', {}, 'Enter a number from -25 to 25 mm.'],
  ['metric', '1/8"', {}, 'Enter a number from -25 to 25 mm.'],
  ['metric', 'mm', {}, 'Enter a number from -25 to 25 mm.'],
  ['imperial', '1', {}, 'Enter a number from -0.98 to 0.98 in.'],
  [
    'metric',
    '2,5',
    { isInteger: true },
    'Enter a whole number from -25 to 25 mm.',
  ],
])(
  '%s text %p names the range without a submit',
  (units, text, props, expected) => {
    fireEvent.changeText(renderField(units, null, props).input, text);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  },
);

test.each([
  ['10m', 'm', 10],
  ['18,5 Metres ', 'm', 18.5],
  ['20 yds.', 'yd', 20],
  ['29 1/2"', 'in', 29.5],
  ['28½”', 'in', 28.5],
  ['60#', 'lb', 60],
  ['60 lbs', 'lb', 60],
  ['120 grains', 'gr', 120],
  ['328 FPS', 'fps', 328],
  ['3 m/s', 'm/s', 3],
])('%p in a field with unit %p is %p', (text, unit, expected) => {
  const { input, handleChange } = renderField('metric', null, {
    storedUnit: undefined,
    unit,
  });
  fireEvent.changeText(input, text);
  expect(handleChange).toHaveBeenLastCalledWith(expected);
});

test('a fraction of an inch is converted like a decimal', () => {
  const { input, handleChange } = renderField('imperial', null);
  fireEvent.changeText(input, '1/8');
  expect(handleChange).toHaveBeenLastCalledWith(3.175);
  expect(input).toHaveDisplayValue('1/8');
});

test.each([
  ['1,000', true, 1000],
  ['1.200', true, 1200],
  ['1\u202f200 ', true, 1200],
  ['12,0', true, 12],
  ['1,200', false, 1.2],
])('text %p with isInteger %p is %p', (text, isInteger, expected) => {
  const { input, handleChange } = renderField('metric', null, { isInteger });
  fireEvent.changeText(input, text);
  expect(handleChange).toHaveBeenLastCalledWith(expected);
});

test('a lone minus sign is an error only after blur', () => {
  const { input } = renderField('metric', null);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, '-');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(input, 'blur');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('a range with negative values gets an iOS keyboard with a minus key', () => {
  const { input } = renderField('metric', null);
  expect(input).toHaveProp('keyboardType', 'numbers-and-punctuation');
  expect(input).not.toHaveProp('inputMode');
});
