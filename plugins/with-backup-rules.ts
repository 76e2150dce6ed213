import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import { withAndroidResource } from './with-android-resource';

/**
 * Has Android back up one folder of the app's documents and nothing else. Its keys never leave the
 * phone, so whatever they encrypt would arrive unreadable.
 */
const withBackupRules: ConfigPlugin<{ folder: string }> = (config, { folder }) => {
  const include = `<include domain="file" path="${folder}/"/>`;
  const untilAndroid11 = {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { main: `<full-backup-content>${include}</full-backup-content>` },
  };
  const sinceAndroid12 = {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: {
      main: `<data-extraction-rules>
  <cloud-backup>${include}</cloud-backup>
  <device-transfer>${include}</device-transfer>
</data-extraction-rules>`,
    },
  };
  return withPlugins(config, [
    [withAndroidResource, untilAndroid11],
    [withAndroidResource, sinceAndroid12],
  ]);
};

export default withBackupRules;
