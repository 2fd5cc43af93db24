const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const ICON = 'notification_icon.xml';

/** Notifee looks its small icon up among Android's drawables, and has no plugin to put it there. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'assets', ICON),
        path.join(platformProjectRoot, 'app/src/main/res/drawable', ICON),
      );
      return mod;
    },
  ]);
