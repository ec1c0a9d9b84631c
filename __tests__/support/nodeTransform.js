const { transformSync } = require('esbuild');

// Unit tests run the code as the tools do (through esbuild), without React Native's down-levelling.
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'inline',
    });
  },
};
