import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { DatePickerSheet } from './DatePickerSheet';
import { DateRangePickerSheet } from './DateRangePickerSheet';
import { MultiOptionPickerSheet, OptionPickerSheet } from './OptionPickerSheet';
import { TimePickerSheet } from './TimePickerSheet';
import { TimeZoneField } from './TimeZoneField';

const PORTERS = [
  { value: 'luis', label: 'Luis Ortega' },
  { value: 'jose', label: 'José Núñez' },
];
const onChange = jest.fn();
const sheetProps = {
  visible: true,
  title: 'Choose',
  onClose: jest.fn(),
  onChange,
};

jest.useFakeTimers();
beforeEach(() => onChange.mockClear());

function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('option pickers', () => {
  const manyOptions = [
    ...Array.from({ length: 500 }, (_, index) => ({
      value: `porter-${index}`,
      label: `Porter ${index}`,
    })),
    ...PORTERS,
  ];

  it('finds one of 500 options regardless of case, accents and word order', () => {
    renderComponent(
      <OptionPickerSheet {...sheetProps} options={manyOptions} value={null} />,
    );

    fireEvent.changeText(screen.getByLabelText('Search'), 'NUNEZ jose');
    pressControl('radio', 'José Núñez');

    expect(onChange).toHaveBeenCalledWith('jose');
  });

  it('says when no option matches', () => {
    renderComponent(
      <OptionPickerSheet {...sheetProps} options={manyOptions} value={null} />,
    );

    fireEvent.changeText(screen.getByLabelText('Search'), 'Tess');

    expect(screen.getByText('Nothing matches “Tess”.')).toBeOnTheScreen();
  });

  it('reports a multiple selection once, on Done', () => {
    renderComponent(
      <MultiOptionPickerSheet
        {...sheetProps}
        options={PORTERS}
        values={['luis']}
      />,
    );

    pressControl('checkbox', 'José Núñez');
    pressControl('checkbox', 'Luis Ortega');
    pressControl('button', 'Done (1)');

    expect(onChange.mock.calls).toEqual([[['jose']]]);
  });
});

describe('date pickers', () => {
  const calendarProps = { ...sheetProps, today: '2027-01-07', value: null };

  it('picks a date in the previous month, in Spanish', () => {
    renderComponent(<DatePickerSheet {...calendarProps} />, 'es');

    pressControl('button', 'Mes anterior');
    pressControl('radio', 'Jueves, 31 de diciembre de 2026');

    expect(onChange).toHaveBeenCalledWith('2026-12-31');
  });

  it('disables the dates and months after maxDate', () => {
    renderComponent(
      <DatePickerSheet {...calendarProps} maxDate="2027-01-07" />,
    );

    expect(screen.getByLabelText(/January 7,/)).toBeEnabled();
    expect(screen.getByLabelText(/January 8,/)).toBeDisabled();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('orders a range whose end was pressed first', () => {
    renderComponent(<DateRangePickerSheet {...calendarProps} />);

    pressControl('radio', /January 12,/);
    pressControl('radio', /January 4,/);
    pressControl('button', 'Done');

    expect(onChange).toHaveBeenCalledWith({
      startDate: '2027-01-04',
      endDate: '2027-01-12',
    });
  });

  it('refuses a range longer than maxDayCount', () => {
    renderComponent(
      <DateRangePickerSheet {...calendarProps} maxDayCount={7} />,
    );

    pressControl('radio', /January 1,/);
    pressControl('radio', /January 8,/);

    expect(screen.getByText('Choose 7 days or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('TimePickerSheet', () => {
  it.each([
    ['12', 'AM', '00:30'],
    ['12', 'PM', '12:30'],
    ['9', 'PM', '21:30'],
  ])('converts %s:30 %s to %s', (hour, dayPeriod, expected) => {
    renderComponent(<TimePickerSheet {...sheetProps} value="20:00" />);

    pressControl('radio', hour);
    pressControl('radio', ':30');
    pressControl('radio', dayPeriod);
    pressControl('button', /^Set/);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('TimeZoneField', () => {
  it('finds a zone by city', () => {
    renderComponent(
      <TimeZoneField
        label="Time zone"
        value="America/New_York"
        onChange={onChange}
      />,
    );

    pressControl('button', 'Time zone, Eastern Time');
    fireEvent.changeText(
      screen.getByLabelText('Search by city or country'),
      'houston',
    );
    pressControl('radio', /Central Time/);

    expect(onChange).toHaveBeenCalledWith('America/Chicago');
  });

  it('names a zone that is an alias of a listed one', () => {
    renderComponent(
      <TimeZoneField
        label="Zona"
        value="America/Detroit"
        onChange={onChange}
      />,
      'es',
    );

    expect(screen.getByText('Hora del Este')).toBeOnTheScreen();
  });
});
