import { eagerSlicer } from '../../test/support/eagerSlicer';
import { sortInSlices } from './sortInSlices';

test('the result equals that of a stable sort', async () => {
  const items = Array.from({ length: 2000 }, (_, index) => ({ index, rank: (index * 37) % 101 }));
  const compareRanks = (left, right) => left.rank - right.rank;

  expect(await sortInSlices(items, compareRanks, eagerSlicer)).toEqual(
    [...items].sort(compareRanks),
  );
});
