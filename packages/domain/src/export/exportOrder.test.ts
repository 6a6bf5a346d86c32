import { buildItem } from '../../../../test/helpers/builders';
import { sortForExport } from './exportOrder';

test('dolls that were added together are ordered by title', () => {
  const items = [
    buildItem({ title: 'Violet', addedAt: 2 }),
    buildItem({ title: 'Apple Girl', addedAt: 2 }),
    buildItem({ title: 'Zoe', addedAt: 1 }),
  ];

  const titles = sortForExport(items).map((item) => item.catalogDoll.title);

  expect(titles).toEqual(['Zoe', 'Apple Girl', 'Violet']);
});
