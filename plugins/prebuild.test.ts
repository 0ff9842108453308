import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, CodeGenerator } from 'expo/config-plugins';

const root = resolve(__dirname, '..');
const scratch = fs.mkdtempSync(join(tmpdir(), 'prebuild-'));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const LLAMA = 'node_modules/llama.rn';
const BRIDGE = `${LLAMA}/android/src/main/RNLlamaJSI.cpp`;
const installedBridge = fs.readFileSync(join(root, BRIDGE), 'utf8');
const OUTDATED_PATCH = `// @generated begin quiet-model-log - expo prebuild (DO NOT MODIFY) sync-0
int __android_log_outdated(int) { return 0; }
// @generated end quiet-model-log
`;

/** Links every package but llama.rn, which a plugin edits. Its copy holds an outdated patch. */
function install(project: string) {
  fs.cpSync(join(root, LLAMA), join(project, LLAMA), { recursive: true });
  const unpatched = CodeGenerator.removeContents({ src: installedBridge, tag: 'quiet-model-log' });
  fs.writeFileSync(join(project, BRIDGE), OUTDATED_PATCH + unpatched.contents);
  for (const name of fs.readdirSync(join(root, 'node_modules'))) {
    if (name === 'llama.rn' || name.startsWith('.')) continue;
    fs.symlinkSync(
      join(root, 'node_modules', name),
      join(project, 'node_modules', name),
      'junction',
    );
  }
}

/** Generates the native projects in a copy of this one. It needs neither SDK. */
async function prebuild(platform: string, variant?: string) {
  const project = join(scratch, variant ?? 'plain');
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    fs.cpSync(join(root, name), join(project, name), { recursive: true });
  }
  install(project);
  const expo = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install', '--platform', platform], {
    cwd: project,
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const android = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = (removed: boolean) =>
    (android.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].split('.').pop());
  return {
    read: (path: string) => fs.readFileSync(join(project, path), 'utf8'),
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(android),
    granted: permissions(false),
    removed: permissions(true),
  };
}

describe('a release build', () => {
  let release: Awaited<ReturnType<typeof prebuild>>;
  beforeAll(async () => {
    release = await prebuild('all');
  });

  it('has no network, storage or overlay permission on Android, even through a library', () => {
    expect(release.granted).toEqual(['VIBRATE']);
    expect(release.removed).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'RECEIVE',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  it('stays out of Android cloud backup and device transfer', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = release.read('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules).toMatch(/<cloud-backup>\s*<exclude domain="root" path="."/);
    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root" path="."/);
  });

  it('never starts Firebase messaging', () => {
    expect(release.application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  it('leaves the model on the processor on Android', () => {
    expect(release.read('android/app/src/main/AndroidManifest.xml')).not.toContain('libOpenCL');
  });

  it('silences every Android log function that llama.rn calls', () => {
    const called = fs
      .readdirSync(join(root, LLAMA), { recursive: true, encoding: 'utf8' })
      .filter((name) => /^(cpp|android.src)\b.*\.(c|cpp|h|hpp)$/.test(name))
      .flatMap(
        (name) => release.read(join(LLAMA, name)).match(/(?<!^int )__android_log_\w+/gm) ?? [],
      );
    const bridge = release.read(BRIDGE);
    const silenced = bridge.match(/(?<=^int )__android_log_\w+(?=\(.*\) \{ return 0; \}$)/gm);
    expect(silenced?.sort()).toEqual([...new Set(called)].sort());
  });

  it('replaces an outdated log patch, and in the copy alone', () => {
    expect(release.read(BRIDGE).match(/@generated begin/g)).toHaveLength(1);
    expect(release.read(BRIDGE)).not.toContain('outdated');
    expect(fs.readFileSync(join(root, BRIDGE), 'utf8')).toBe(installedBridge);
  });

  it('has no push or iCloud entitlement on iOS', () => {
    const entitlements = release.read(
      'ios/HypothesisDecisionLog/HypothesisDecisionLog.entitlements',
    );
    expect(entitlements).not.toMatch(/aps-environment|icloud/i);
  });

  it('starts from a UIKit scene, as iOS 27 requires', () => {
    expect(release.read('ios/HypothesisDecisionLog/Info.plist')).toContain(
      '<string>EXExpoAppSceneDelegate</string>',
    );
    const delegate = release.read('ios/HypothesisDecisionLog/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  it('keeps the model file out of iCloud backup', () => {
    expect(release.read('ios/HypothesisDecisionLog/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^{]*\{[^]*"models"[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/,
    );
  });

  it('keeps the journal out of iCloud backup', () => {
    expect(release.read('ios/HypothesisDecisionLog/Info.plist')).toMatch(
      /<key>disableMMKVBackup<\/key>\s*<true\/>/,
    );
  });
});

test('a development build can reach Metro, and installs beside the real app', async () => {
  const development = await prebuild('android', 'development');
  expect(development.granted).toContain('INTERNET');
  expect(development.removed).not.toContain('INTERNET');
  expect(development.application.$['android:allowBackup']).toBe('false');
  expect(development.read('android/app/build.gradle')).toContain(
    "applicationId 'app.hypothesisdecisionlog.dev'",
  );
});
