/** Grouping and sorting of offers, for every product kind. */
import type { Offer } from '@/api/schema';
import type { offers as offerStrings } from '@/i18n/en';

/** One catalog item with every provider's offer for it. */
export interface ResultRow {
  id: string;
  /** The offer that the row advertises comes first. */
  offers: Offer[];
  /** The first offer's price, for comparisons only. */
  price: number;
}

export interface ResultSort<Row extends ResultRow> {
  id: keyof typeof offerStrings.sorts;
  /** Lower ranks first. */
  getScore: (row: Row) => number;
}

export const CHEAPEST_SORT: ResultSort<ResultRow> = { id: 'cheapest', getScore: row => row.price };

export function compareOfferPrices(first: Offer, second: Offer): number {
  return Number(first.price) - Number(second.price);
}

export function groupOffers(offers: Offer[], compareOffers = compareOfferPrices): ResultRow[] {
  const offersByItemId = new Map<string, Offer[]>();
  for (const offer of offers) {
    const itemOffers = offersByItemId.get(offer.itemId) ?? [];
    itemOffers.push(offer);
    offersByItemId.set(offer.itemId, itemOffers);
  }
  return Array.from(offersByItemId, ([id, itemOffers]) => {
    itemOffers.sort(compareOffers);
    return { id, offers: itemOffers, price: Number(itemOffers[0].price) };
  });
}

/** Scores each row once, into typed arrays, so that a comparison does not read the rows themselves. */
function createIndexComparator<Row extends ResultRow>(rows: Row[], sort: ResultSort<Row>) {
  const scores = new Float64Array(rows.map(sort.getScore));
  const prices = new Float64Array(rows.map(row => row.price));
  return (first: number, second: number) => scores[first] - scores[second] || prices[first] - prices[second];
}

export function sortRows<Row extends ResultRow>(rows: Row[], sort: ResultSort<Row>): Row[] {
  return [...rows.keys()].sort(createIndexComparator(rows, sort)).map(index => rows[index]);
}

/** Returns the row that `sortRows` would put first, without sorting. */
export function findTopRow<Row extends ResultRow>(rows: Row[], sort: ResultSort<Row>): Row | undefined {
  const compareIndexes = createIndexComparator(rows, sort);
  return rows.at(
    rows.reduce((topIndex, _, index) => (compareIndexes(index, topIndex) < 0 ? index : topIndex), 0),
  );
}

export function indexBy<Item>(items: Item[], getKey: (item: Item) => string): Record<string, Item> {
  return Object.fromEntries(items.map(item => [getKey(item), item]));
}
