import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const root = resolve(__dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'pumpside-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8').replace(/>\s+</g, '><');

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets']) cpSync(join(root, name), join(copy, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });
}, 240_000);
afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  test("reaches the bridge over ws:// and keeps the till's data out of backups", () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="true"');
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('asks for the camera and the network, and keeps libraries from adding the microphone', () => {
    const permissions = [...manifest().matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)>/g)];
    const named = (removed: boolean) => permissions.filter(([, , rest]) => rest.includes('"remove"') === removed).map(([, name]) => name);
    expect(named(false).sort()).toEqual(['CAMERA', 'INTERNET']);
    expect(named(true)).toContain('RECORD_AUDIO');
  });

  test('turns with the device, and has an adaptive icon and a splash on blue', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/<foreground .*<monochrome /);
    expect(existsSync(join(copy, 'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png'))).toBe(true);
    for (const colour of ['iconBackground', 'splashscreen_background'])
      expect(read('android/app/src/main/res/values/colors.xml')).toContain(`"${colour}">#1565C0<`);
  });
});

describe('the iOS project', () => {
  const info = () => read('ios/Pumpside/Info.plist');

  test('explains the camera and the local network in its own words, and asks for nothing else', () => {
    const texts = [...info().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)].map(([, what, text]) => [what, text]);
    expect(Object.fromEntries(texts)).toEqual({
      Camera: expect.stringMatching(/^Pumpside .* scan/),
      LocalNetwork: expect.stringMatching(/^Pumpside .* pumps/),
    });
  });

  test('allows plain traffic on the local network only', () => {
    expect(info()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(info()).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });

  test('runs on tablets and sideways, with an icon and a splash', () => {
    expect(read('ios/Pumpside.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(info()).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(read('ios/Pumpside/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('1024x1024@1x.png');
    expect(read('ios/Pumpside/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  });
});
