import { getPublicSuffix } from 'tldts';

import type { Rating } from './entry';
import { hostAndParents, type Target } from './target';

/** Hosts where anyone can publish, so that public block lists name them for one bad page. */
const SHARED_HOSTS = `
  sites.google.com docs.google.com drive.google.com script.google.com play.google.com
  drive.usercontent.google.com storage.cloud.google.com storage.googleapis.com
  firebasestorage.googleapis.com googleusercontent.com forms.gle
  onedrive.live.com 1drv.ms forms.office.com forms.microsoft.com sharepoint.com
  blob.core.windows.net s3.amazonaws.com icloud.com
  gist.github.com codeload.github.com raw.githubusercontent.com objects.githubusercontent.com
  gitlab.com bitbucket.org sourceforge.net pastebin.com cdn.jsdelivr.net unpkg.com
  dl.dropbox.com dl.dropboxusercontent.com app.box.com mega.nz mediafire.com wetransfer.com
  web.archive.org ipfs.io acrobat.adobe.com canva.com notion.so medium.com telegra.ph
  wordpress.com weebly.com tumblr.com form.jotform.com typeform.com surveymonkey.com
  discord.com cdn.discordapp.com t.me wa.me facebook.com instagram.com linkedin.com
  x.com twitter.com youtube.com youtu.be
  bit.ly t.co tinyurl.com goo.gl is.gd ow.ly cutt.ly rb.gy rebrand.ly lnkd.in linktr.ee qrco.de`
  .trim()
  .split(/\s+/);

// An entry covers its subdomains, so a shared host's parent blocks it too.
const COVERS_SHARED_HOST = new Set(SHARED_HOSTS.flatMap((host) => hostAndParents(`www.${host}`)));
const SUFFIX_OPTIONS = { allowPrivateDomains: true, extractHostname: false };

/** Why an entry would judge many unrelated owners at once, if it would. */
export function whyTooBroad(
  { host, path, hadFragment }: Target,
  { verdict }: Rating,
): string | undefined {
  if (hadFragment && verdict === 'safe')
    return 'wider than written, since a check has no part after "#"';
  if (path) return undefined;
  if (getPublicSuffix(host, SUFFIX_OPTIONS) === host) {
    return 'a public suffix, which covers every site under it';
  }
  if (verdict !== 'safe' && COVERS_SHARED_HOST.has(host)) {
    return 'a whole shared host, where unrelated people publish';
  }
  return undefined;
}
