import * as v from 'valibot';

const STORED_VERSION = 1;

/**
 * A stored list is one JSON object per line, each with its version. Damage then costs only the
 * line it falls on, and a line that cannot be read is carried along untouched, never dropped.
 */
export interface EntryLines<Entry> {
  readonly entries: readonly Entry[];
  readonly unreadable: readonly string[];
}

const Versioned = v.looseObject({ version: v.pipe(v.number(), v.minValue(STORED_VERSION)) });
const Line = v.pipe(v.string(), v.trim(), v.parseJson(), Versioned);

/** A later version's entry is read when it still fits `schema`, and keeps its extra fields. */
export function parseEntryLines<Entry>(
  text: string | null,
  schema: v.GenericSchema<Entry>,
): EntryLines<Entry> {
  const entries: Entry[] = [];
  const unreadable: string[] = [];
  for (const line of (text ?? '').split('\n')) {
    if (line.trim() === '') continue;
    const parsed = v.safeParse(Line, line);
    if (parsed.success && v.is(schema, parsed.output)) entries.push(parsed.output);
    else unreadable.push(line);
  }
  return { entries, unreadable };
}

export function formatEntryLines<Entry>({ entries, unreadable }: EntryLines<Entry>): string {
  const lines = entries.map((entry) => JSON.stringify({ version: STORED_VERSION, ...entry }));
  return [...lines, ...unreadable].join('\n');
}
