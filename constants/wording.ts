/** The messages whose exact words the product specification fixes. */
export const WORDING = {
  libraryFailed: 'Could not open song library',
  noMatch: 'No songs match',
  noFavourites: 'Star a song to keep it here',
  missingValue: '—',
  bengaliEra: 'বঙ্গাব্দ',
  retry: 'Retry',
  clearCache: 'Clear notation cache',
  clearFavourites: 'Clear favourites',
  notationOffline: 'Notation needs an internet connection',
  notationMissing: 'Notation not yet available',
  notationFailed: 'Could not load notation',
  pageFailed: 'Page could not load',
  explanationOffline: 'Explanation needs an internet connection',
  explanationMissing: 'Explanation not yet available',
  explanationFailed: 'Could not load explanation',
  audioFailed: 'Audio unavailable',
} as const;
