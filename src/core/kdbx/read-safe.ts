import type { MasterKey } from './container/credentials';
import { decrypt, keysFit } from './container/decrypt';
import type { Envelope } from './container/envelope';
import { deriveFileKeys, type FileKeys, wipeFileKeys } from './container/file-keys';
import { DocumentSafe } from './document-safe';
import { rowOf } from './document/catalogue';
import { indexDocument, isEntry } from './document/contents';
import { upgradeDocument } from './document/upgrade';
import { SafeError } from './errors';
import { Pacer } from './pacer';
import type { KdbxDevice, ProgressListener, Safe, UnlockProgress } from './types';
import { parseXml } from './xml/parse';

type Report = (step: UnlockProgress['step'], fraction: number | null) => void;

/** Opens a file with the first of the keys that fits. */
export async function readSafe(
  device: KdbxDevice,
  envelope: Envelope,
  candidates: MasterKey[],
  onProgress?: ProgressListener,
): Promise<{ safe: Safe; masterKey: MasterKey }> {
  const pacer = new Pacer();
  const report = inSteps(onProgress);
  for (const masterKey of candidates) {
    const keys = await deriveFileKeys(masterKey, envelope.header, {
      cryptography: device.cryptography,
      pacer,
      onProgress: (fraction) => report('derivingKey', fraction),
    });
    try {
      if (!(await keysFit(envelope, keys, device.cryptography))) continue;
      return { safe: await readContents(device, envelope, keys, pacer, report), masterKey };
    } finally {
      wipeFileKeys(keys);
    }
  }
  throw new SafeError('wrongCredentials');
}

async function readContents(
  device: KdbxDevice,
  envelope: Envelope,
  keys: FileKeys,
  pacer: Pacer,
  report: Report,
): Promise<Safe> {
  report('decrypting', null);
  const xml = await decrypt(envelope, keys, device);
  const { origin } = xml;
  report('reading', 0);
  const parsed = await parseXml(xml, pacer, (done) => report('reading', done / 2));
  const document = origin.isKdbx3
    ? await upgradeDocument(parsed.document, origin, envelope.headerHash, device.codecs)
    : parsed.document;
  const contents = indexDocument({ ...parsed, document }, origin.keystream);
  // Read here, in slices, so that the first list and the first search find every row ready.
  const entries = [...contents.items.values()].filter(isEntry);
  await pacer.each(entries, rowOf, (done) => report('reading', (1 + done) / 2));
  report('reading', 1);
  return new DocumentSafe(contents, device);
}

/** Tells the listener, which draws, of whole twentieths only. */
function inSteps(listener: ProgressListener | undefined): Report {
  let last: UnlockProgress | undefined;
  return (step, exact) => {
    const fraction = exact === null ? null : Math.floor(exact * 20) / 20;
    if (step === last?.step && fraction === last.fraction) return;
    last = { step, fraction };
    listener?.(last);
  };
}
