import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface XmlResource {
  /** The attribute of `<application>` that points at it. */
  attribute: `android:${string}`;
  name: string;
  /** A debug build takes its own text in place of the main one. */
  xml: { main: string; debug?: string; debugOptimized?: string };
}

export const withAndroidResource: ConfigPlugin<XmlResource> = (
  config,
  { attribute, name, xml },
) => {
  const withAttribute = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, { [attribute]: `@xml/${name}` });
    return mod;
  });

  return withDangerousMod(withAttribute, [
    'android',
    async (mod) => {
      for (const [sourceSet, text] of Object.entries(xml)) {
        const folder = path.join(
          mod.modRequest.platformProjectRoot,
          `app/src/${sourceSet}/res/xml`,
        );
        await mkdir(folder, { recursive: true });
        await writeFile(path.join(folder, `${name}.xml`), text);
      }
      return mod;
    },
  ]);
};
