import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import permissionTexts from '@/i18n/permissionTexts.json';

import { expoEnvironment } from '../../dev/tools/expoEnvironment';

const USED_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

for (const kakaoKey of ['', '0123abcd']) {
  describe(`the native projects ${kakaoKey ? 'with' : 'without'} a Kakao key`, () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'topcoat-prebuild-'));
    const read = (file) => readFileSync(path.join(folder, file), 'utf8');
    const manifest = () => read('android/app/src/main/AndroidManifest.xml');
    const infoPlist = () => read('ios/Topcoat/Info.plist');

    before(() => {
      for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins', 'src']) {
        cpSync(name, path.join(folder, name), { recursive: true });
      }
      symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
      execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
        cwd: folder,
        stdio: 'pipe',
        env: { ...expoEnvironment, KAKAO_NATIVE_APP_KEY: kakaoKey },
      });
    });
    after(() => rmSync(folder, { recursive: true }));

    test('Android asks only for the permissions in use', () => {
      const asked = [...manifest().matchAll(/<uses-permission [^>]*permission\.(\w+)"([^>]*)>/g)]
        .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
        .map(([, name]) => name);
      assert.deepEqual(asked.sort(), USED_PERMISSIONS);
      assert.equal(manifest().match(/EXTERNAL_STORAGE" android:maxSdkVersion="32"/g).length, 2);
    });

    test('iOS explains only the permissions in use, in six languages', () => {
      const explained = infoPlist()
        .match(/NS\w+UsageDescription/g)
        // The development client adds this one, and a build step that strips it from a release.
        .filter((key) => key !== 'NSLocalNetworkUsageDescription');
      assert.deepEqual(explained.sort(), Object.keys(permissionTexts.en).sort());
      assert.match(read('ios/Topcoat.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);
      for (const key of explained) {
        assert.ok(infoPlist().includes(permissionTexts.en[key]), key);
        for (const [language, texts] of Object.entries(permissionTexts)) {
          const strings = read(`ios/Topcoat/Supporting/${language}.lproj/InfoPlist.strings`);
          assert.ok(strings.includes(texts[key]), `${language} ${key}`);
        }
      }
    });

    test('both have the app id and the URL scheme', () => {
      assert.match(read('android/app/build.gradle'), /applicationId 'app\.topcoat\.salon'/);
      assert.match(read('ios/Topcoat.xcodeproj/project.pbxproj'), /app\.topcoat\.salon/);
      assert.match(manifest(), /android:scheme="topcoat"/);
      assert.match(infoPlist(), /<string>topcoat<\/string>/);
    });

    test('Android does not mirror the layout for a right-to-left system language', () => {
      assert.match(
        read('android/app/src/main/res/values/strings.xml'),
        /name="ExpoLocalization_supportsRTL"[^>]*>false</,
      );
    });

    test("Gradle can find Notifee's and Kakao's libraries, and the reminder has its icon", () => {
      assert.match(
        read('android/gradle.properties'),
        /@notifee\/react-native\/android\/libs.*kakao/,
      );
      assert.match(read('android/app/src/main/res/drawable/notification_icon.xml'), /<vector/);
    });

    test('Kakao login is wired up exactly when there is a key', () => {
      const wiring = [
        /AuthCodeHandlerActivity.*android:scheme="kakao0123abcd"/s.test(manifest()),
        /<string>kakao0123abcd<.*kakaokompassauth/s.test(infoPlist()),
        /isKakaoTalkLoginUrl/.test(read('ios/Topcoat/AppDelegate.swift')),
      ];
      assert.deepEqual(wiring, Array(3).fill(kakaoKey !== ''));
    });
  });
}
