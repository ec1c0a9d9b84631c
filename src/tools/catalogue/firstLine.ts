/** Brackets mark a lead-in word that the singer may leave out. The word itself stays. */
const BRACKETS = /[()[\]]/g;
const END_PUNCTUATION = /[\s।॥,;:!?.—-]+(['’]?)[\s।॥,;:!?.—-]*$/;

/** Makes a song's name fit to stand alone, as a title. */
export function tidyFirstLine(name: string): string {
  return name
    .replace(BRACKETS, ' ')
    .replace(END_PUNCTUATION, '$1')
    .replace(/\s*(?:-{2,}|—)\s*/g, '— ')
    .replace(/ ?- ?/g, '-')
    .replace(/ (['’]) /g, ' $1')
    .replace(/\s+(?=[।,;!?])/g, '')
    .replace(/([,;!?।])(?=[অ-হ])/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
}
