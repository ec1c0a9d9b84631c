import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from '@/src/tools/paths';
import { exportApp } from '@/src/tools/release/exportApp';
import { checkRelease } from '@/src/tools/release/requirements';

function askExpo(script, ...args) {
  const output = execFileSync(process.execPath, [require.resolve(script), ...args, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** The manifests that Gradle merges into the app's, which introspection does not show. */
function libraryPermissions() {
  const { packages } = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(packages)
    .map((folder) => path.join(PROJECT_ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('the resolved native configuration', () => {
  let android;
  let ios;
  beforeAll(() => {
    ({ android, ios } = askExpo(
      'expo/bin/cli',
      'config',
      '--type',
      'introspect',
    )._internal.modResults);
  });

  test('Android asks for the network and nothing else', () => {
    const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const removed = declared
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const fromLibraries = libraryPermissions();
    expect(fromLibraries).toContain('android.permission.WAKE_LOCK');

    const asked = new Set([...declared.map((entry) => entry['android:name']), ...fromLibraries]);
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('iOS asks for nothing', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Rabindra Sangeet');
    expect(
      Object.keys(ios.infoPlist).filter((key) =>
        /UsageDescription|BackgroundModes|Bonjour/.test(key),
      ),
    ).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });
});

describe('a release', () => {
  test('refuses the sample songbook and a missing host, and says how to mend each', () => {
    expect(() => checkRelease('sample', undefined)).toThrow(
      /SONG_SOURCES[^]*EXPO_PUBLIC_CONTENT_URL is not set/,
    );
    expect(() => checkRelease('full', 'ftp://127.0.0.1')).toThrow('not an http(s) address');
    expect(() => checkRelease('full', 'http://127.0.0.1:8000/content')).not.toThrow();
  });

  test('never replaces a folder of other files', async () => {
    const dir = mkdtempSync(path.join(tmpdir(), 'release-'));
    writeFileSync(path.join(dir, 'notes.txt'), 'mine');
    await expect(exportApp('web', dir, { basePath: '' })).rejects.toThrow('not a build');
    expect(readFileSync(path.join(dir, 'notes.txt'), 'utf8')).toBe('mine');
    rmSync(dir, { recursive: true });
  });
});
