/**
 * Excludes all app data from cloud backup and device transfer, because the index holds the text of
 * every file. From Android 12, `allowBackup="false"` alone does not stop a device transfer.
 */

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directoryPath = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directoryPath, { recursive: true });
      await writeFile(join(directoryPath, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

const withoutDataExtraction: ConfigPlugin = (config) => withRulesAttribute(withRulesFile(config));

export default withoutDataExtraction;
