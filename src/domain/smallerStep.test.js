import { createSmallerStep } from './smallerStep';

const step = { situation: 'bridges', level: 4, templateId: 'bridges.shortAlone' };

it('is one level lower and has no template', () => {
  expect(createSmallerStep(step, 'Shorter')).toEqual({
    title: 'Shorter',
    situation: 'bridges',
    level: 3,
    isStationary: false,
  });
});

it('does not go below the first level', () => {
  expect(createSmallerStep({ ...step, level: 1 }, 'Shorter').level).toBe(1);
});

it('cuts a long title at a word', () => {
  const title = 'With company: Cross the long bridge by the old mill, westbound';

  expect(createSmallerStep(step, title).title).toBe(
    'With company: Cross the long bridge by the old mill…',
  );
});

it('cuts a title without spaces at a code point', () => {
  expect(createSmallerStep(step, '🚗'.repeat(61)).title).toBe(`${'🚗'.repeat(59)}…`);
});
