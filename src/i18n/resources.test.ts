import { createI18n } from './createI18n';
import { resources } from './resources';

function listVariables(node: unknown, keyPath = ''): string[] {
  if (typeof node === 'string') {
    return [...node.matchAll(/{{\s*(\w+)/g)].map(
      match => `${keyPath}: ${match[1]}`,
    );
  }
  return Object.entries(node ?? {}).flatMap(([key, child]) =>
    listVariables(child, `${keyPath}/${key}`),
  );
}

it('uses the same interpolation variables in English and Spanish', () => {
  expect(new Set(listVariables(resources.es))).toEqual(
    new Set(listVariables(resources.en)),
  );
});

it.each([
  ['en', 1, '1 unit'],
  ['en', 12000, '12,000 units'],
  ['es', 1, '1 unidad'],
  ['es', 12000, '12,000 unidades'],
] as const)('pluralizes in %s for count %d', (language, count, expected) => {
  expect(createI18n(language).t('counts.units', { count })).toBe(expected);
});

it('does not escape interpolated text', () => {
  expect(createI18n('en').t('format.building', { label: 'A&B' })).toBe(
    'Building A&B',
  );
});
