const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Only `npm run build:e2e` resolves `*.e2e.ts`, so no other build can hold the test seam.
if (process.env.E2E) config.resolver.sourceExts.unshift('e2e.ts');

// A module runs when it is first used, so the first screen does not wait for editors and charts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
