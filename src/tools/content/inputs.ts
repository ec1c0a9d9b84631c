import { ensureCatalogue } from '@/src/tools/catalogue/ensure';
import { EXPLANATIONS_DIR } from '@/src/tools/explanations/files';
import { CATALOGUE_FILE } from '@/src/tools/paths';

/** Where the things that content is made from are kept. */
export interface ContentInputs {
  readonly sourcesDir: string;
  readonly catalogueFile: string;
  readonly explanationsDir: string;
}

/** Null when there is only the sample songbook, whose songs have no content. */
export async function projectInputs(): Promise<ContentInputs | null> {
  const { sourcesDir } = await ensureCatalogue();
  if (sourcesDir === null) return null;
  return { sourcesDir, catalogueFile: CATALOGUE_FILE, explanationsDir: EXPLANATIONS_DIR };
}
