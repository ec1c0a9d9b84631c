// Jest cannot load packages that are ES modules only, so Node's own loader is asked for these.
// Import this file before the code that uses them.
const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);

for (const name of ['@echogarden/espeak-ng-emscripten', 'music-metadata', 'tinypool']) {
  jest.doMock(name, () => ({ __esModule: true, ...nodeRequire(name) }), { virtual: true });
}
