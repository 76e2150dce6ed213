import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const FONT_PACKAGE = '@fontsource/inter';
export const FONT_WEIGHTS = [400, 700];

/** Inter's style sheets with their font files inlined, so that a page requests nothing. */
export function embeddedFont(): string {
  return FONT_WEIGHTS.map((weight) => {
    const sheet = require.resolve(`${FONT_PACKAGE}/${weight}.css`);
    return readFileSync(sheet, 'utf8').replace(/url\((.+?)\)/g, (_url, file: string) => {
      return `url(data:font/woff2;base64,${readFileSync(join(dirname(sheet), file), 'base64')})`;
    });
  }).join('');
}
