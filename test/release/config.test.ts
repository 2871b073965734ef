import { existsSync, readFileSync } from 'node:fs';

import { expo } from '../../dev/scripts/expo';
import { dependencies } from '../../package.json';

const introspect = (BANDAL_BUILD) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], 'pipe', { BANDAL_BUILD }))._internal
    .modResults;

/** What Gradle's merge would leave: the app's and its libraries' permissions, less the removed. */
function androidPermissions({ android }) {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const fromLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  return [...new Set([...own.map((entry) => entry['android:name']), ...fromLibraries])]
    .filter((name) => !removed.includes(name))
    .map((name) => name.split('.').at(-1))
    .sort();
}

const release = introspect('');

test('an iPhone starts the app through the scene life cycle', () => {
  expect(JSON.stringify(release.ios.infoPlist.UIApplicationSceneManifest)).toContain(
    'EXExpoAppSceneDelegate',
  );
});

test('a release has no network or microphone permission, and no system backup', () => {
  expect(androidPermissions(release)).toEqual([
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  const usages = Object.entries(release.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usages)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Bandal'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Bandal'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Bandal'),
  });
});

test('a development build can reach its bundler', () => {
  expect(androidPermissions(introspect('development'))).toContain('INTERNET');
});

test('the iOS album is patched to skip the Live Photo probe that crashes', () => {
  const swift = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');
  expect(swift).toContain(
    'if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject',
  );
});
