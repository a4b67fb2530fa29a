import { createVersion } from './versions';

it('pads the time to 15 digits and adds 8 hex digits', () => {
  expect(createVersion(undefined, 1234)).toMatch(/^000000000001234-[0-9a-f]{8}$/);
});

it('increments the previous counter when the clock is behind it', () => {
  expect(createVersion('000000000009000-ffffffff', 1234)).toMatch(/^000000000009001-/);
});
