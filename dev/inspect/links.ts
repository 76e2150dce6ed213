import { readFile } from 'node:fs/promises';

import { Command } from 'commander';

import { inspectLink } from '@/core/links/inspection';
import { readLinkCode } from '@/core/scan/link-code';

export const linksCommand = new Command('links')
  .description("show the phone's own warnings about links, without requesting any of them")
  .argument('<file>', 'one link or host a line')
  .option('--own-sites <file>', 'domains to treat as being in the safe, one a line')
  .action(async (file: string, { ownSites }: { ownSites?: string }) => {
    const ownDomains = ownSites ? await linesOf(ownSites) : [];
    for (const line of await linesOf(file)) {
      const link = readLinkCode(line);
      const { warnings = [], ownSiteWarnings = [] } = link ? inspectLink(link, ownDomains) : {};
      console.log(JSON.stringify({ link: link?.href ?? null, warnings, ownSiteWarnings }));
    }
  });

async function linesOf(file: string): Promise<string[]> {
  const lines = (await readFile(file, 'utf8')).split(/[\r\n]+/);
  return lines.map((line) => line.trim()).filter(Boolean);
}
