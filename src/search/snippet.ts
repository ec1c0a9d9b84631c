export interface Snippet {
  /** Counts lines of `lyrics.split('\n')`, from 0. */
  readonly lineIndex: number;
  readonly parts: readonly { readonly text: string; readonly matched: boolean }[];
}
