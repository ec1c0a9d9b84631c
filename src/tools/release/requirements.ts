import * as v from 'valibot';

import type { Edition } from '@/src/catalogue/stored';

const ContentUrl = v.pipe(v.string(), v.trim(), v.url(), v.regex(/^https?:\/\//i));

/** Throws, with how to mend each, if the songs or the content host are unfit for a release. */
export function checkRelease(edition: Edition, contentUrl: string | undefined) {
  const faults = [];
  if (edition === 'sample') {
    faults.push(
      'Only the sample songbook could be built. Go online so that the songs can be downloaded, or set SONG_SOURCES to their folder (docs/data.md).',
    );
  }
  if (!v.is(ContentUrl, contentUrl)) {
    faults.push(
      `EXPO_PUBLIC_CONTENT_URL is ${contentUrl ? `"${contentUrl}", which is not an http(s) address` : 'not set'}. Set it to where the output of "npm run content" is published (docs/content.md).`,
    );
  }
  if (faults.length > 0) throw new Error(['Cannot build a release.', ...faults].join('\n- '));
}
