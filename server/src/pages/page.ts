import { brand, MARK_PATH, palettes } from '@merlon/protocol/brand';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { embeddedFont } from './font';
import { html, Markup } from './html';

const NOTHING_FROM_OUTSIDE = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

export const mark = html`<svg class="mark" viewBox="0 0 96 96" aria-hidden="true">
  <path d="${MARK_PATH}" fill="currentColor" fill-rule="evenodd" />
</svg>`;

function variables(colours: Record<string, string>): string {
  const declarations = Object.entries(colours).map(([name, colour]) => `--${name}: ${colour};`);
  return `:root { ${declarations.join(' ')} }`;
}

function styles(sheet: string): Markup {
  const [from, to] = brand.gradient;
  const rules = [
    variables({ ...palettes.light, 'brand-from': from, 'brand-to': to, 'brand-ink': brand.ink }),
    `@media screen and (prefers-color-scheme: dark) { ${variables(palettes.dark)} }`,
    ...['page', sheet].map((name) => readFileSync(join(__dirname, `styles/${name}.css`), 'utf8')),
    embeddedFont(),
  ];
  return new Markup(`<style>${rules.join('\n')}</style>`);
}

interface Page {
  title: string;
  subtitle: string;
  styleSheet: 'enrollment-sheet' | 'fleet-report';
  content: Markup;
}

/** A whole document in the app's look, which runs no script and needs no other file. */
export function page({ title, subtitle, styleSheet, content }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}" />
        <title>${title} · Merlon</title>
        ${styles(styleSheet)}
      </head>
      <body>
        <header>
          <p class="brand">${mark} Merlon</p>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        <main>${content}</main>
      </body>
    </html>`.source;
}
