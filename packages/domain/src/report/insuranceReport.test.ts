import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { DEFAULT_ITEM_QUERY } from '../query/itemQuery';
import { createInsuranceReport } from './insuranceReport';
import { renderReportHtml } from './renderReportHtml';

const MARKUP = '<script>alert("x")</script>';

function createReport(items, overrides = {}) {
  return createInsuranceReport(items, {
    query: DEFAULT_ITEM_QUERY,
    formatters: testFormatters,
    ownerName: 'Test Collector',
    currencyCode: 'USD',
    now: new Date(2025, 2, 1, 12).getTime(),
    ...overrides,
  });
}

function renderPages(items, photoSources = new Map()) {
  return renderReportHtml(createReport(items), photoSources).split('<section>').slice(1);
}

function buildItems(count, overrides = {}) {
  return Array.from({ length: count }, (_value, index) =>
    buildItem({ title: `Doll ${index}`, ...overrides }),
  );
}

describe('content', () => {
  test('the report is dated', () => {
    expect(createReport([])).toMatchObject({
      date: 'Mar 1, 2025',
      title: 'Vitrine insurance report 2025-03-01',
    });
  });

  test('a row has the identity, condition and location of its doll', () => {
    const item = buildItem({
      year: 1998,
      stockNumber: 'PW-1',
      condition: 'mint_in_box',
      storageLocation: 'Attic',
    });

    expect(createReport([item]).rows[0]).toMatchObject({
      title: 'Apple Girl',
      identityLines: ['Pipwillow · 1998', 'Stock no. PW-1'],
      condition: 'Mint in box',
      storageLocation: 'Attic',
    });
  });

  test('an amount covers every piece and names the amount per piece', () => {
    const [row] = createReport([buildItem({ quantity: 3, purchasePriceCents: 1050 })]).rows;

    expect(row.cost).toEqual({ total: '$31.50', unitAmount: '$10.50' });
  });

  test('the totals multiply by quantity', () => {
    const { figures } = createReport([
      buildItem({ quantity: 2, purchasePriceCents: 1000, currentValueCents: 2500 }),
      buildItem({ purchasePriceCents: 500 }),
    ]);

    expect(Object.values(figures).map(({ value }) => value)).toEqual([
      '2',
      '3',
      '$25.00',
      '$50.00',
    ]);
  });

  test('a doll valued at zero does not count as without a value', () => {
    const report = createReport([buildItem({ currentValueCents: 0 }), buildItem()]);

    expect(report.valueNote).toBe('The total value leaves out 1 doll without a value.');
  });

  test('wishlist items are left out', () => {
    expect(createReport([buildItem({ status: 'wishlist' })]).rows).toEqual([]);
  });

  test('a filtered report names its search and filters', () => {
    const query = {
      searchText: 'angel ',
      filters: [{ field: 'brand', op: 'eq', value: 'Zorenka' }],
    };

    expect(createReport([], { query }).scope).toBe(
      'Part of the collection. Search “angel”; Brand: Zorenka',
    );
  });
});

describe('photos', () => {
  test.each([
    [
      { coverPhotoKey: 'cover', photoKeys: ['first', 'cover'] },
      { key: 'cover', isFromCatalog: false },
    ],
    [{ photoKeys: ['first', 'second'] }, { key: 'first', isFromCatalog: false }],
    [{}, { key: 'catalog', isFromCatalog: true }],
  ])('an item with %j shows %j', (personalPhotos, expectedPhoto) => {
    const item = buildItem({ imageKey: 'catalog', ...personalPhotos });

    expect(createReport([item]).rows[0].photo).toEqual(expectedPhoto);
  });

  test('a photo that was not loaded is marked', () => {
    expect(renderPages([buildItem({ imageKey: 'catalog' })])[0]).toContain('Not loaded');
  });
});

describe('escaping', () => {
  test.each([
    'title',
    'brand',
    'line',
    'type',
    'edition',
    'country',
    'manufacturer',
    'stockNumber',
    'storageLocation',
  ])('markup in %s stays text', (fieldName) => {
    const [page] = renderPages([buildItem({ [fieldName]: MARKUP })]);

    expect(page).toContain('&lt;script&gt;');
    expect(page).not.toContain('<script');
  });

  test.each([{ ownerName: MARKUP }, { query: { searchText: MARKUP, filters: [] } }])(
    'markup in %j stays text',
    (overrides) => {
      const html = renderReportHtml(createReport([], overrides), new Map());

      expect(html).toContain('&lt;script&gt;');
      expect(html).not.toContain('<script');
    },
  );
});

describe('pages', () => {
  test('every doll appears once, in order', () => {
    const items = buildItems(300);

    expect(
      renderPages(items)
        .join('')
        .match(/Doll \d+/g),
    ).toEqual(items.map((item) => item.catalogDoll.title));
  });

  test('every page is numbered', () => {
    const pageLabels = renderPages(buildItems(16)).map((page) => page.match(/Page \d+ of \d+/)[0]);

    expect(pageLabels).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });

  test('only the last page has the totals row', () => {
    expect(renderPages(buildItems(16)).map((page) => page.includes('<tfoot>'))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('long titles take more pages', () => {
    const longTitlePages = renderPages(buildItems(15, { title: 'W'.repeat(200) }));

    expect(longTitlePages.length).toBeGreaterThan(renderPages(buildItems(15)).length);
  });
});
