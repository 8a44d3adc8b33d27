import { buildUnitResult } from '../../../test/operationsFactories';
import { buildGridRows } from './buildGridRows';

const result = buildUnitResult();

it('continues a section on a new row after three results', () => {
  expect(buildGridRows([result, result, result, result])).toEqual([
    { startsSection: true, results: [result, result, result] },
    { startsSection: false, results: [result] },
  ]);
});

it.each([{ buildingLabel: '3' }, { serviceDate: '2027-01-06' }])(
  'starts a section for a result with %j',
  overrides => {
    const otherResult = buildUnitResult(overrides);

    expect(buildGridRows([result, otherResult])).toEqual([
      { startsSection: true, results: [result] },
      { startsSection: true, results: [otherResult] },
    ]);
  },
);
