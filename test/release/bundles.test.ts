import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import licences from '../../assets/licences.json';
import { licenceNotices } from '../../dev/tools/licenceNotices';
import { exportRelease, readReleaseBundle } from '../../dev/tools/releaseBundle';

describe('the release export', () => {
  before(() => exportRelease('android', 'ios'));

  for (const platform of ['android', 'ios']) {
    test(`for ${platform} holds the real adapters and nothing from development`, () => {
      const { sources, bytecode } = readReleaseBundle(platform);
      assert.ok(sources.includes('/adapters/phoneServices.ts'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
        [],
      );
      assert.ok(bytecode.includes('topcoat-salon'));
      assert.ok(!bytecode.includes('test-login'));
    });

    test(`for ${platform} ships only the font weights and the icon set in use`, () => {
      const fontNames = readReleaseBundle(platform)
        .sources.flatMap((source) => /(\w+)\.ttf$/.exec(source)?.[1] ?? [])
        // expo-router imports this font on Android for its native tabs, even when they are unused.
        .filter((fontName) => fontName !== 'MaterialSymbols_400Regular');
      assert.deepEqual(fontNames.sort(), [
        'DancingScript_700Bold',
        'Lexend_400Regular',
        'Lexend_600SemiBold',
        'MaterialCommunityIcons',
        'Prompt_400Regular',
        'Prompt_600SemiBold',
      ]);
    });
  }

  test('is covered by the licences screen; if not, run `npm run licences`', () => {
    assert.deepEqual(
      licences.map(({ name }) => name),
      licenceNotices().map(({ name }) => name),
    );
  });
});
