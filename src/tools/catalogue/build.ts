import type { StoredCatalogue } from '@/src/catalogue/stored';
import { loadRomaniser } from '@/src/tools/lyrics/romaniser';

import { mergeSources } from './merge';
import { packCatalogue } from './pack';
import { buildSampleCatalogue } from './sample';

/** Without sources it builds the sample songbook. */
export function buildCatalogue(sourcesDir: string | null): StoredCatalogue {
  if (sourcesDir === null) return buildSampleCatalogue();
  return packCatalogue('full', mergeSources(sourcesDir), loadRomaniser(sourcesDir));
}
