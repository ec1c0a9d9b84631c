import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import * as v from 'valibot';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { SORT_DIRECTIONS, SORT_KEYS } from '@/constants/sortKeys';
import { arrange } from '@/src/catalogue/arrange';
import type { Catalogue } from '@/src/catalogue/catalogue';
import type { Song } from '@/src/catalogue/song';

export const USAGE = `Usage: npm run -s songs -- COMMAND
  dump               each song, one per line
  search             for each query on standard input, the matching ids, best first
  sort KEY asc|desc  all ids in that order
KEY is one of ${SORT_KEYS.join(', ')}.
Only the first ${MAX_QUERY_LENGTH} characters of a query are read.`;

const oneOf = <const Options extends readonly string[]>(options: Options, what: string) =>
  v.picklist(options, ({ input, received }) =>
    input === undefined ? `The ${what} is missing.` : `Unknown ${what} ${received}.`,
  );

const unexpected = ({ received }: { received: string }) => `Unexpected argument ${received}.`;

const Command = oneOf(['dump', 'search', 'sort'], 'command');
const NoOperands = v.strictTuple([], unexpected);
const SortOperands = v.strictTuple(
  [oneOf(SORT_KEYS, 'key'), oneOf(SORT_DIRECTIONS, 'direction')],
  unexpected,
);

/** Throws an error that says what is wrong with the arguments. */
export function parseRequest([name, ...operands]: readonly string[]) {
  const command = v.parse(Command, name);
  if (command !== 'sort') {
    v.parse(NoOperands, operands);
    return { command };
  }
  const [sortKey, sortDir] = v.parse(SortOperands, operands);
  return { command, sort: { sortKey, sortDir } };
}
type Request = ReturnType<typeof parseRequest>;

const idsOf = (songs: readonly Song[]) => songs.map((song) => song.id);

async function* answers(request: Request, catalogue: Catalogue, input: Readable) {
  if (request.command === 'sort') {
    yield arrange(catalogue, request.sort).flatMap((group) => idsOf(group.songs));
  } else if (request.command === 'dump') {
    for (const song of catalogue.songs) {
      yield { ...song, stanzas: song.stanzas, searchKey: song.searchKey };
    }
  } else {
    for await (const query of createInterface({ input, crlfDelay: Infinity })) {
      yield idsOf(catalogue.search(query).songs);
    }
  }
}

export async function* outputLines(request: Request, catalogue: Catalogue, input: Readable) {
  for await (const answer of answers(request, catalogue, input)) {
    yield `${JSON.stringify(answer)}\n`;
  }
}
