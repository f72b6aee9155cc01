// Checks what `npm run build:ios`, `npm run build:web` and `expo prebuild -p ios` wrote.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const plist = require('@expo/plist').default;
const { getConfig } = require('expo/config');

function read(folder, ending) {
  const files = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(ending));
  assert.ok(files.length > 0, `No ${ending} file in ${folder}`);
  return files.map((file) => readFileSync(join(folder, file), 'utf8')).join('');
}

const container = `iCloud.${getConfig('.').exp.ios.bundleIdentifier}`;
assert.deepEqual(
  { ...plist.parse(read('ios', '.entitlements')) },
  {
    'com.apple.developer.icloud-container-identifiers': [container],
    'com.apple.developer.ubiquity-container-identifiers': [container],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-environment': 'Production',
  },
);

const bundle = read('dist-ios', '.js');
assert.ok(bundle.includes('CloudStorageCloudKit'), 'The iOS bundle lacks the iCloud store');
assert.ok(!bundle.includes('testSyncStore'), 'The iOS bundle holds the test seam');
assert.ok(!read('dist', '.js').includes('testSyncStore'), 'The web bundle holds the test seam');
console.log('The iCloud entitlements and the release bundles are as expected.');
