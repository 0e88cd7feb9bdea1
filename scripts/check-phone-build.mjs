// Checks the phone build as far as it can be without Xcode or the Android SDK: both Hermes bundles compile, and the
// native projects that `expo prebuild` generates say what they should. The checkout is left untouched.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = path.join(root, 'app');
const resolveInApp = createRequire(path.join(app, 'package.json')).resolve;
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-build-'));
const copy = path.join(scratch, 'app');
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const exists = (file) => fs.existsSync(path.join(copy, file));

function expo(cwd, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [resolveInApp('expo/bin/cli'), ...args], { cwd, env, stdio: 'pipe' });
}

after(() => fs.rmSync(scratch, { recursive: true, force: true }));

describe('the JavaScript bundles', () => {
  const output = path.join(scratch, 'bundles');
  // React Native ships its Linux Hermes compiler for x64 only.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  before(() =>
    expo(app, 'export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...(compiles ? [] : ['--no-bytecode'])),
  );

  for (const platform of ['ios', 'android']) {
    test(`${platform} has the phone's modules and none of the web's`, () => {
      const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json'), 'utf8'));
      const bundle = fs.readFileSync(path.join(output, fileMetadata[platform].bundle));
      if (compiles) assert.equal(bundle.toString('hex', 0, 8), 'c61fbc03c103191f', 'is not Hermes bytecode');
      for (const module of ['NotifeeApiModule', 'ExpoSecureStore', 'RNPermissions']) {
        assert.ok(bundle.includes(module), `lacks ${module}`);
      }
      assert.ok(!bundle.includes('service-worker.js'), 'holds web-only code');
    });
  }
});

describe('the native projects', () => {
  before(() => {
    // Prebuild rewrites package.json, so it runs on a copy that sits as deep under node_modules as the app does.
    for (const part of ['package.json', 'app.config.ts', 'index.ts', 'assets', 'plugins', 'src/theme/brand.json']) {
      fs.cpSync(path.join(app, part), path.join(copy, part), { recursive: true });
    }
    for (const modules of ['node_modules', 'app/node_modules'].filter((dir) => fs.existsSync(path.join(root, dir)))) {
      fs.symlinkSync(path.join(root, modules), path.join(scratch, modules), 'junction');
    }
    expo(copy, 'prebuild', '--no-install');
  });

  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const plist = () => read('ios/LiveChatCRM/Info.plist');

  test('Android can hold the socket in a lasting foreground service', () => {
    const [service] = manifest().match(/<service [^>]*notifee[\s\S]*?<\/service>/) ?? [''];
    assert.match(service, /android:foregroundServiceType="specialUse"/);
    assert.match(service, /tools:replace="android:foregroundServiceType"/);
    assert.match(service, /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
  });

  test('Android asks for the permissions that the app uses, and drops those that libraries add', () => {
    for (const name of ['CAMERA', 'POST_NOTIFICATIONS', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE']) {
      assert.ok(manifest().includes(`"android.permission.${name}"/>`), `lacks ${name}`);
    }
    for (const name of ['SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO']) {
      assert.ok(manifest().includes(`"android.permission.${name}" tools:node="remove"`), `keeps ${name}`);
    }
  });

  test("Gradle finds Notifee's core and has room for the cache", () => {
    const properties = read('android/gradle.properties');
    const [{ url }] = JSON.parse(properties.match(/^android\.extraMavenRepos=(.*)$/m)[1]);
    assert.ok(exists(path.join('android/app', url, 'app/notifee/core')));
    assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('iOS explains camera and photo access, and asks for nothing else', () => {
    const asked = [...plist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]*customer/g)];
    assert.deepEqual(asked.map(([, name]) => name).sort(), ['Camera', 'PhotoLibrary']);
    assert.doesNotMatch(plist(), /NSMicrophoneUsageDescription|NSFaceIDUsageDescription/);
    assert.match(read('ios/Podfile'), /setup_permissions\(\[\s*'Camera',\s*'PhotoLibrary',\s*'Notifications'/);
  });

  test('neither release build allows plain HTTP, nor registers with a push vendor', () => {
    assert.doesNotMatch(manifest(), /usesCleartextTraffic="true"|firebase/);
    assert.match(plist(), /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    assert.doesNotMatch(read('ios/LiveChatCRM/LiveChatCRM.entitlements'), /aps-environment/);
  });

  test('both open livechatcrm:// links', () => {
    assert.match(manifest(), /android:scheme="livechatcrm"/);
    assert.match(plist(), /<string>livechatcrm<\/string>/);
  });

  test('both have their icons and splash screens', () => {
    for (const file of [
      'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
      'android/app/src/main/res/drawable-xxxhdpi/ic_notification.png',
      'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
      'ios/LiveChatCRM/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'ios/LiveChatCRM/Images.xcassets/SplashScreenLogo.imageset/Contents.json',
    ]) {
      assert.ok(exists(file), `lacks ${file}`);
    }
  });
});
