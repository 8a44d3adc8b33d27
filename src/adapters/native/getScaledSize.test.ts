import { getScaledSize } from './getScaledSize';

describe('getScaledSize', () => {
  it('limits the height of a portrait photo', () => {
    expect(getScaledSize({ width: 3024, height: 4032 }, 1600)).toEqual({
      width: 1200,
      height: 1600,
    });
  });

  it('limits the width of a landscape photo, in whole pixels', () => {
    expect(getScaledSize({ width: 4080, height: 3072 }, 1600)).toEqual({
      width: 1600,
      height: 1205,
    });
  });

  it('does not enlarge a small photo', () => {
    expect(getScaledSize({ width: 768, height: 1024 }, 1600)).toEqual({
      width: 768,
      height: 1024,
    });
  });
});
