import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { readCatalogue } from '../catalogue/ensure';
import { runExpo } from '../runPackage';
import { finishWebsite } from './website';

export const PLATFORMS = ['android', 'ios', 'web'] as const;

export type Platform = (typeof PLATFORMS)[number];

const MAX_ANDROID_BUNDLE_BYTES = 10_000_000;

const ExportMetadata = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});

export interface ExportSettings {
  readonly contentUrl: string | undefined;
  /** The folder of the host that the web app is served from: '' or '/like/this'. */
  readonly basePath: string;
}

/** Writes one platform's release into `dir`, replacing an earlier one. */
export async function exportApp(platform: Platform, dir: string, settings: ExportSettings) {
  const isForeign =
    existsSync(dir) && readdirSync(dir).length > 0 && !existsSync(path.join(dir, '_expo'));
  if (isForeign) throw new Error(`${dir} holds files that are not a build. Choose another --out.`);

  await runExpo(['export', '--platform', platform, '--output-dir', dir], {
    EXPO_PUBLIC_CONTENT_URL: settings.contentUrl,
    WEB_BASE_PATH: platform === 'web' ? settings.basePath : '',
  });

  if (platform === 'web') {
    const songIds = readCatalogue().songs.map(({ id }) => id);
    await finishWebsite(dir, settings.basePath, songIds);
    return;
  }
  const metadata: unknown = JSON.parse(readFileSync(path.join(dir, 'metadata.json'), 'utf8'));
  const bundle = v.parse(ExportMetadata, metadata).fileMetadata[platform]?.bundle ?? '';
  const bytes = statSync(path.join(dir, bundle)).size;
  console.log(`The ${platform} bundle is ${(bytes / 1e6).toFixed(2)} MB.`);
  if (platform === 'android' && bytes > MAX_ANDROID_BUNDLE_BYTES) {
    throw new Error(`The Android bundle may be at most ${MAX_ANDROID_BUNDLE_BYTES / 1e6} MB.`);
  }
}
