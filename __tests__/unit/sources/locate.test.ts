import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { create } from 'tar';

import { describeRealSongs, sourcesDir } from '@/__tests__/support/realSongs';
import { scratchFolder, settingsIn, writeFiles } from '@/__tests__/support/sourceFolder';
import { locateSources, sourceSettings } from '@/src/tools/sources/locate';
import { checksumOf, readUpstreams, sha256 } from '@/src/tools/sources/upstreams';

const at = scratchFolder();

describe('folders on this machine', () => {
  test('SONG_SOURCES comes before the shared folder', async () => {
    writeFiles(at(), { 'named/a': '', 'shared/a': '' });
    const { settings } = settingsIn(at(), { namedDir: at('named') });
    expect(await locateSources(settings)).toEqual({ dir: at('named') });
  });

  test('a SONG_SOURCES that names no folder is passed over, with a message', async () => {
    writeFiles(at(), { 'shared/a': '' });
    const { settings, messages } = settingsIn(at(), { namedDir: at('typo') });
    expect(await locateSources(settings)).toEqual({ dir: at('shared') });
    expect(messages).toEqual([expect.stringContaining(at('typo'))]);
  });

  test('settings come from the environment, and a path is relative to where npm was run', () => {
    const env = { SONG_SOURCES: ' mine ', INIT_CWD: at(), SONG_SOURCES_URL: 'http://127.0.0.1:1' };
    expect(sourceSettings(env)).toMatchObject({
      namedDir: at('mine'),
      baseUrl: env.SONG_SOURCES_URL,
    });
    expect(sourceSettings({ SONG_SOURCES: '' }).namedDir).toBeUndefined();
  });
});

describe('the download', () => {
  const ARCHIVE = '/maker/songs/archive/abc.tar.gz';
  const LEXICON = '/maker/words/raw/def/bn/lexicon.tsv';
  const upstreams = {
    gitabitan: {
      repository: 'maker/songs',
      commit: 'abc',
      sha256: {
        'metadata.csv': sha256('table'),
        'songs/*.txt': sha256(`${sha256('এক')}  songs/1.txt\n${sha256('দুই')}  songs/2.txt\n`),
      },
    },
    'bn-lexicon': {
      repository: 'maker/words',
      commit: 'def',
      file: 'bn/lexicon.tsv',
      sha256: { 'lexicon.tsv': sha256('words') },
    },
  };

  function archiveOf(changes = {}) {
    const files = { 'metadata.csv': 'table', 'songs/1.txt': 'এক', 'songs/2.txt': 'দুই' };
    rmSync(at('repo'), { recursive: true, force: true });
    writeFiles(at('repo', 'songs-abc'), { ...files, 'index.html': 'unwanted', ...changes });
    create({ file: at('repo.tgz'), cwd: at('repo'), gzip: true, sync: true }, ['songs-abc']);
    return readFileSync(at('repo.tgz'));
  }

  let server, routes, requests, settings, messages;

  beforeEach(async () => {
    requests = [];
    routes = {
      [ARCHIVE]: (response) => response.end(archiveOf()),
      [LEXICON]: (response) => response.writeHead(302, { location: '/moved' }).end(),
      '/moved': (response) => response.end('words'),
    };
    server = createServer((request, response) => {
      requests.push(request.url);
      routes[request.url](response);
    });
    await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
    const baseUrl = `http://127.0.0.1:${server.address().port}/`;
    ({ settings, messages } = settingsIn(at(), { baseUrl, upstreams }));
  });

  const stop = () => new Promise((closed) => server.close(closed).closeAllConnections());
  afterEach(stop);

  test('brings the pinned files and no others, shows progress, and is cached', async () => {
    const { dir } = await locateSources(settings);
    expect(readdirSync(dir)).toEqual(['bn-lexicon', 'gitabitan']);
    expect(readdirSync(path.join(dir, 'gitabitan'))).toEqual(['metadata.csv', 'songs']);
    expect(readFileSync(path.join(dir, 'gitabitan/songs/2.txt'), 'utf8')).toBe('দুই');
    expect(readFileSync(path.join(dir, 'bn-lexicon/lexicon.tsv'), 'utf8')).toBe('words');
    expect(messages.join('\n')).toMatch(/Downloading .*abc\.tar\.gz\n.* MB/);

    requests = [];
    expect(await locateSources(settings)).toEqual({ dir });
    expect(requests).toEqual([]);
  });

  test('a slow host is not taken for a stalled one', async () => {
    routes['/moved'] = async (response) => {
      for (const letter of 'words') {
        response.write(letter);
        await new Promise((wake) => setTimeout(wake, 300));
      }
      response.end();
    };
    expect((await locateSources({ ...settings, stallMs: 1200 })).dir).not.toBeNull();
  });

  const cutOff = (response) => {
    const archive = archiveOf();
    response.writeHead(200, { 'content-length': archive.length });
    response.write(archive.subarray(0, 60), () => response.destroy());
  };
  const sends = (body) => (response) => response.end(body());

  test.each([
    ['cut off', ARCHIVE, cutOff, /terminated/],
    ['cut off without a sign', ARCHIVE, sends(() => archiveOf().subarray(0, 60)), /end of file/],
    ['not an archive', ARCHIVE, sends(() => '<html>Sign in</html>'), /Unrecognized archive/],
    ['corrupt in a song', ARCHIVE, sends(() => archiveOf({ 'songs/2.txt': '?' })), /checksum/],
    ['corrupt in its last file', LEXICON, sends(() => 'wards'), /lexicon.tsv does not match/],
    ['turned down', LEXICON, (response) => response.writeHead(403).end(), /answered 403/],
  ])('one that is %s says why, caches nothing and is tried again', async (_, url, fault, why) => {
    const healthy = routes[url];
    routes[url] = fault;
    const failed = await locateSources(settings);
    expect(failed).toEqual({ dir: null, reason: expect.stringMatching(why) });
    expect(failed.reason).toContain(url);
    expect(readdirSync(at('cache'))).toEqual([]);

    routes[url] = healthy;
    expect((await locateSources(settings)).dir).not.toBeNull();
  });

  test.each([
    ['before answering', () => {}],
    ['part way', (response) => response.write('x')],
  ])('a host that stalls %s is given up', async (_, stall) => {
    routes[ARCHIVE] = stall;
    const { reason } = await locateSources({ ...settings, stallMs: 200 });
    expect(reason).toMatch(/nothing arrived for 0.2 s/);
  });

  test('a refused connection is named', async () => {
    await stop();
    expect((await locateSources(settings)).reason).toMatch(/ECONNREFUSED/);
  });
});

describeRealSongs('the committed checksums', () => {
  const pins = Object.entries(readUpstreams()).flatMap(([folder, upstream]) =>
    Object.entries(upstream.sha256).map(([part, checksum]) => [folder, part, checksum]),
  );
  test.each(pins)('match %s/%s', (folder, part, checksum) => {
    expect(checksumOf(path.join(sourcesDir(), folder), part)).toBe(checksum);
  });
});
