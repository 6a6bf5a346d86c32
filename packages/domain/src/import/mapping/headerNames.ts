import { sortBy } from 'es-toolkit';
import { MAX_IMPORT_COLUMN_COUNT } from '../../limits';
import { CURRENCY_NAMES } from '../../values/currencies';
import { tokenizeText } from '../../values/text';
import { IMPORT_TARGET_OPTIONS, type ImportTarget } from './importTargets';

const MAX_HEADER_LENGTH = 60;

/**
 * The usual column names, besides each target's own label. An earlier name wins when a file has
 * two for one field. Catalog fields are public, so they take no name that could be private.
 */
const HEADER_NAMES: Partial<Record<ImportTarget, string>> = {
  title: `name, product name, model name, doll, item, product, character name, character,
    titel, puppe, nom, titre, nombre, nome`,
  brand: 'brand name, maker, make, company, artist, marke, marque, marca',
  line: 'product line, series, collection, series name, collection name, serie, wave',
  type: 'category, kind, typ',
  year: `release year, year released, released, release date, date released, yr, year made,
    issue year, year issued, issued, year manufactured, production year, release, circa, jahr,
    annee, ano, anno`,
  edition: 'edition type, edition name, label',
  country: 'country of origin, country made, made in, origin, land, pays, pais',
  manufacturer: 'mfr, mfg, made by, manufactured by, hersteller, fabricant, fabricante',
  stockNumber: `stock #, mpn, model #, product #, catalog #, catalogue #, part #, style #, item #,
    sku, product code, stock code, artikelnummer`,
  purchasePriceCents: `price paid, paid, amount paid, paid price, purchase cost, cost, bought for,
    purchased for, buy price, cost price, spent, price, kaufpreis, preis, prix, precio`,
  currentValueCents: `value, market value, value now, value today, todays value, worth, worth now,
    appraised value, insured value, insurance value, valuation, appraisal, market price,
    current price, wert, valeur, valor`,
  purchaseDate: `date purchased, date of purchase, date bought, date acquired, acquired date,
    acquisition date, purchased on, bought on, acquired on, when bought, when purchased, purchased,
    bought, acquired, date, kaufdatum`,
  condition: 'cond, grade, zustand, etat, estado',
  storageLocation: `location, storage, where kept, where stored, stored in, stored at, stored,
    kept in, kept, display location, where, shelf, room, bin, standort, lagerort`,
  quantity: 'qty, quantity owned, qty owned, # owned, how many, count, copies, pieces, pcs, anzahl',
  personalNotes: 'notes, note, description, desc, comments, comment, remarks, memo, notizen',
  addedAt: 'added on, added',
  status: 'status, list, own or want, have or want, owned, own, have, wishlist, wanted, want',
  dollId: 'doll id',
};

/** Words that do not change what a column means, as in "My doll's name" and "Est. value (USD)". */
const FILLER_WORDS = new Set([
  ...'the my i what of doll dolls item est estimated approx current each per unit'.split(' '),
  ...Object.keys(CURRENCY_NAMES).map((code) => code.toLowerCase()),
]);
const NUMBER_WORDS = new Set(['no', 'nr', 'num']);

/** Splits a name into words: "Stock #", "stock_no" and "StockNumber" give the same two. */
function listHeaderWords(header: string): string[] {
  const text = header
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(?!^)[([].*[)\]]/, ' ')
    .replace(/#/g, ' number ');
  return tokenizeText(text).map((word) => (NUMBER_WORDS.has(word) ? 'number' : word));
}

interface HeaderMatch {
  target: ImportTarget;
  /** The lowest rank wins among the columns that match one target. */
  rank: number;
}

const MATCHES_BY_NAME = new Map<string, HeaderMatch>(
  IMPORT_TARGET_OPTIONS.flatMap(({ value: target, label }) =>
    [label, ...(HEADER_NAMES[target]?.split(',') ?? [])].map((name, rank) => [
      listHeaderWords(name).join(''),
      { target, rank },
    ]),
  ),
);

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  const words = listHeaderWords(header);
  return (
    MATCHES_BY_NAME.get(words.join('')) ??
    MATCHES_BY_NAME.get(words.filter((word) => !FILLER_WORDS.has(word)).join(''))
  );
}

/** Counts the distinct fields that `cells` would name as a header row. */
export function countKnownHeaders(cells: readonly string[]): number {
  const matches = cells
    .slice(0, MAX_IMPORT_COLUMN_COUNT)
    .flatMap((cell) => matchHeader(cell) ?? []);
  return new Set(matches.map((match) => match.target)).size;
}

/** Returns a target for each header. A column that matches no field goes to personal notes. */
export function suggestTargets(headers: readonly string[]): ImportTarget[] {
  const targets = headers.map((): ImportTarget => 'personalNotes');
  const matches = headers.flatMap((header, index) => {
    const match = matchHeader(header);
    return match ? [{ ...match, index }] : [];
  });
  for (const { target, index } of sortBy(matches, ['rank'])) {
    // Beside a Brand column, "Maker" and "Company" name the manufacturer.
    const candidates: ImportTarget[] = target === 'brand' ? [target, 'manufacturer'] : [target];
    targets[index] = candidates.find((name) => !targets.includes(name)) ?? 'personalNotes';
  }
  return targets;
}
