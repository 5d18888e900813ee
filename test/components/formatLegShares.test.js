import { formatLegShares } from '../../src/components/xc/formatLegShares';

test('rounds the shares', () => {
  expect(formatLegShares([366, 311, 323], '·')).toBe('37·31·32');
});

test('does not round a side up to the FAI minimum', () => {
  expect(formatLegShares([279, 360, 361], '·')).toBe('27·36·36');
});
