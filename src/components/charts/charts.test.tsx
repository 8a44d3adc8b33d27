import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { calculateTicks, splitAtGaps } from './chartGeometry';
import { LineChart } from './LineChart';

const actual = [
  { date: '2027-01-01', value: 91.5 },
  { date: '2027-01-02', value: 93.5 },
  { date: '2027-01-09', value: 97.5 },
];

it.each([
  { values: [91.2, 99.3], expected: [90, 95, 100] },
  { values: [0, 100], expected: [0, 50, 100] },
  { values: [100, 100], expected: [99, 100] },
  { values: [0], expected: [0, 1] },
])('encloses $values in the ticks $expected', ({ values, expected }) => {
  expect(calculateTicks(values)).toEqual(expected);
});

it('breaks the line at a missing date', () => {
  expect(splitAtGaps(actual)).toEqual([actual.slice(0, 2), actual.slice(2)]);
});

describe('LineChart', () => {
  /** Renders January 1 to 11 at 30 points a day, after an inset of 8. */
  async function renderChart() {
    await renderComponent(
      <LineChart
        series={{ actual, projected: [{ date: '2027-01-11', value: 98.5 }] }}
        range={{ startDate: '2027-01-01', endDate: '2027-01-10' }}
        formatValue={value => `${value}%`}
        accessibilityLabel="Completion rate"
      />,
    );
    const chart = screen.getByRole('adjustable');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 316 } } });
    return chart;
  }

  it('shows the point nearest to a touch by date', async () => {
    fireEvent(await renderChart(), 'responderGrant', {
      nativeEvent: { locationX: 150 },
    });

    expect(screen.getByText('Sat, Jan 9')).toBeOnTheScreen();
    expect(screen.getByText('97.5%')).toBeOnTheScreen();
  });

  it('labels a projected point', async () => {
    fireEvent(await renderChart(), 'responderGrant', {
      nativeEvent: { locationX: 310 },
    });

    expect(screen.getByText('Jan 11, projected')).toBeOnTheScreen();
  });

  it('steps through the points for a screen reader', async () => {
    const chart = await renderChart();
    const increment = { nativeEvent: { actionName: 'increment' } };

    fireEvent(chart, 'accessibilityAction', increment);
    fireEvent(chart, 'accessibilityAction', increment);

    expect(chart).toHaveAccessibilityValue({ text: 'Sat, Jan 2: 93.5%' });
  });
});
