import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(androidManifest, [INTERNET_PERMISSION]);
  androidManifest.manifest['uses-permission']?.push({
    $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
  });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

/**
 * Lets debug builds reach Metro. A build type's manifest has priority over the main manifest,
 * which removes INTERNET, so one generated project serves both debug and release.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
