// Generates the Android and iOS projects in a scratch folder, and checks what they would ask of a phone. Needs no SDK.
import { deepEqual, doesNotMatch, match } from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const ALLOWED_ON_ANDROID = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET'];
// Apple wants the library's text from any app that links the picker, although the system's picker never shows it.
const ALLOWED_ON_IOS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

// Inside the checkout, where the packages can be found. A developer's own mobile/android and mobile/ios stay untouched.
const scratch = resolve('build/prebuild');
rmSync(scratch, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(join('mobile', name), join(scratch, name), { recursive: true });

const { resolve: find } = createRequire(import.meta.url);
const template = join(find('expo/package.json'), '../template.tgz');
execFileSync(process.execPath, ['scripts/expo.js', 'prebuild', scratch, '--no-install', '--template', template]);

const read = (path) => readFileSync(resolve(scratch, path), 'utf8');
const linked = (command) =>
  JSON.parse(
    execFileSync(process.execPath, [find('expo/bin/autolinking'), command, '--platform', 'android', '--json'], {
      cwd: 'mobile',
    }),
  );

// Gradle merges each library's manifest into the app's, less what the app's own removes.
const manifest = read('android/app/src/main/AndroidManifest.xml');
const { modules, configuration } = linked('resolve');
const libraryManifests = [
  ...modules.flatMap(({ projects }) => projects),
  ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
]
  .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map(read);
const requests = [manifest, ...libraryManifests].flatMap((text) => text.match(/<uses-permission[^>]*>/g) ?? []);
const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
const removed = requests.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
deepEqual([...new Set(requests.map(nameOf))].filter((name) => !removed.includes(name)).sort(), ALLOWED_ON_ANDROID);
match(manifest, /android:allowBackup="false"/);
match(manifest, /android:configChanges="keyboard\|keyboardHidden\|[^"]*navigation/);
doesNotMatch(manifest, /usesCleartextTraffic="true"|networkSecurityConfig/);
match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);

// Google's ML Kit reports to Google. The switch leaves it out only if the camera is compiled, not taken ready-made.
match(read('android/gradle.properties'), /^expo\.camera\.barcode-scanner-enabled=false$/m);
deepEqual(configuration?.buildFromSource, ['expo-camera']);

const plist = read('ios/ButcherShop/Info.plist');
const purposes = (text) => text.match(/NS\w+UsageDescription/g).sort();
deepEqual(purposes(plist), ALLOWED_ON_IOS);
for (const language of ['en', 'ar'])
  deepEqual(purposes(read(`ios/ButcherShop/Supporting/${language}.lproj/InfoPlist.strings`)), ALLOWED_ON_IOS);
match(plist, /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<\/dict>/);
match(read('ios/ButcherShop/AppDelegate.swift'), /isExcludedFromBackup = true/);
doesNotMatch(read('ios/ButcherShop/ButcherShop.entitlements'), /<key>/);

const [, xcodeCheck] = /shellScript = "(if \[ \$XCODE.*)";/.exec(read('ios/ButcherShop.xcodeproj/project.pbxproj'));
const buildWith = (version) => spawnSync('sh', ['-c', xcodeCheck], { env: { XCODE_VERSION_MAJOR: version } }).status;
deepEqual(['2600', '2700'].map(buildWith), [0, 1]);

rmSync(scratch, { recursive: true });
console.log(`Android may use ${ALLOWED_ON_ANDROID.join(', ')}. No cloud backup and no plain HTTP on either platform.`);
