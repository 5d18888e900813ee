import { fireEvent, render, screen } from '@testing-library/react-native';
import TextField from '../../src/components/TextField';

const createField = (value) => <TextField label="Name" value={value} onChangeText={() => {}} />;

test('shows the typed text before the new value arrives', () => {
  render(createField('See'));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Seeg');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Seeg');
});

test('shows the value again when the owner renders without accepting the text', () => {
  render(createField('47.3'));
  fireEvent.changeText(screen.getByLabelText('Name'), '47.3, 11.4');

  screen.rerender(createField('47.3'));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('47.3');
});
