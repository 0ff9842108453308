import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

function Owner() {
  const [day, setDay] = useState<string>();
  return <DateField label="Seen on" value={day} onChange={setDay} max="2030-01-31" clearable />;
}

test("the phone's picker works in local days, and a day can be cleared", () => {
  render(<Owner />);
  fireEvent.press(screen.getByRole('button', { name: 'Seen on, Choose a date' }));
  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.maximumDate).toEqual(new Date(2030, 0, 31));

  act(() => picker.onValueChange({}, new Date(2026, 2, 1, 23, 30)));
  expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Clear the date' }));
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
