import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectRoot: string;

function runExpoCommand(binaryName: string, args: string[]): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', binaryName), args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.resolve(projectRoot, filePath), 'utf8');
}

function readManifest(filePath: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(projectRoot, filePath));
}

async function readPermissions(filePath: string, mergeRule?: string): Promise<string[]> {
  const { manifest } = await readManifest(filePath);
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name']);
}

/** Returns the release manifests of the linked npm packages and local modules. */
function findLibraryManifests(): string[] {
  const [expoLinking, reactNativeLinking] = ['resolve', 'react-native-config'].map((command) =>
    JSON.parse(runExpoCommand('expo-modules-autolinking', [command, '-p', 'android', '--json'])),
  );
  const projects: { sourceDir: string }[] = [
    ...expoLinking.modules.flatMap((module) => module.projects ?? []),
    ...Object.values(reactNativeLinking.dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .flatMap(({ sourceDir }) => [`${sourceDir}/src/main`, `${sourceDir}/src/release`])
    .map((sourceSet) => path.join(sourceSet, 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'dewlayer-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  runExpoCommand('expo', ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

describe('the generated Android project', () => {
  it('leaves only the expected permissions in a release, including those of libraries', async () => {
    const manifests = [MAIN_MANIFEST, ...findLibraryManifests()];
    const declared = await Promise.all(manifests.map((manifest) => readPermissions(manifest)));
    const removed = await readPermissions(MAIN_MANIFEST, 'remove');

    expect(new Set(declared.flat().filter((name) => !removed.includes(name)))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
      ]),
    );
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.READ_APP_BADGE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the manifests of Maven dependencies', async (permission) => {
    expect(await readPermissions(MAIN_MANIFEST, 'remove')).toContain(permission);
  });

  it.each(['debug', 'debugOptimized'])('keeps INTERNET in a %s build', async (buildType) => {
    const manifestPath = `android/app/src/${buildType}/AndroidManifest.xml`;
    expect(await readPermissions(manifestPath, 'replace')).toEqual(['android.permission.INTERNET']);
  });

  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', async (attribute, expectedValue) => {
    const manifest = await readManifest(MAIN_MANIFEST);
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      [attribute]: expectedValue,
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', async (section) => {
    const rules = await XML.parseXMLAsync(
      readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );
    const exclusions = ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules['data-extraction-rules'][section]).toEqual([
      { exclude: expect.arrayContaining(exclusions) },
    ]);
  });

  it('raises the AsyncStorage limit to 50 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=50$/m,
    );
  });
});

describe('the generated iOS project', () => {
  it('has no entitlement', () => {
    expect(readProjectFile('ios/Dewlayer/Dewlayer.entitlements')).not.toContain('<key>');
  });

  it('has usage descriptions for the camera and the debug launcher only', () => {
    expect(readProjectFile('ios/Dewlayer/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('strips the local network keys of the debug launcher from a release', () => {
    expect(readProjectFile('ios/Dewlayer.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('excludes AsyncStorage from backups', () => {
    expect(readProjectFile('ios/Dewlayer/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readProjectFile('ios/Dewlayer/PrivacyInfo.xcprivacy');
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});
