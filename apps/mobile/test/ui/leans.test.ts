import { expect, it } from 'vitest';
import { leansOf } from '../../src/ui/map/leans';

it('fans out the pins of one spot, the leftmost to the left, and leaves a lone pin upright', () => {
  const tips = [
    { x: 105, y: 100 },
    { x: 300, y: 100 },
    { x: 100, y: 100 },
  ];
  expect(leansOf(tips)).toEqual([33, 0, -33]);
});
