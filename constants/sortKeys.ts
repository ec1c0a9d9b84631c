export const SORT_KEYS = [
  'firstLine',
  'category',
  'subCategory',
  'tala',
  'raga',
  'composer',
  'notationAuthor',
  'volumeNo',
  'bengaliYear',
  'gregorianYear',
  'place',
  'poetAge',
] as const;

export type SortKey = (typeof SORT_KEYS)[number];

/** The keys that are details of a song, which a list can be narrowed to. */
export type DetailKey = Exclude<SortKey, 'firstLine'>;

export const DETAIL_KEYS = SORT_KEYS.filter((key): key is DetailKey => key !== 'firstLine');

export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export const SORT_KEY_LABELS: Record<SortKey, string> = {
  firstLine: 'First line',
  category: 'Category',
  subCategory: 'Sub-category',
  tala: 'Tala',
  raga: 'Raga',
  composer: 'Composer',
  notationAuthor: 'Notation author',
  volumeNo: 'Volume number',
  bengaliYear: 'Bengali year',
  gregorianYear: 'Gregorian year',
  place: 'Place',
  poetAge: 'Poet’s age',
};

export type ListOrder = SortKey | 'bestMatch';

export const ORDER_LABELS: Record<ListOrder, string> = {
  bestMatch: 'Best match',
  ...SORT_KEY_LABELS,
};

export const DIRECTION_LABELS: Record<SortDirection, string> = {
  asc: 'Ascending',
  desc: 'Descending',
};
