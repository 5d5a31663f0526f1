const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function excludeEverything(section) {
  const lines = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />\n`);
  return `  <${section}>\n${lines.join('')}  </${section}>\n`;
}

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${excludeEverything('cloud-backup')}${excludeEverything('device-transfer')}</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops the app's data being copied to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
};
