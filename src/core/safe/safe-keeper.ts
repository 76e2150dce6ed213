import { Mutex } from 'async-mutex';

import { SafeError } from '@/core/kdbx/errors';
import type { OpenedSafe, Safe, SafeKey } from '@/core/kdbx/types';
import type { DurableFile } from '@/core/storage/durable-file';

import { failureOf, isDamage } from './failure';

/** A safe from its unlocking until its last save, which may end after the screens have locked. */
export interface Session {
  safe: Safe;
  key: SafeKey;
  /** The contents that were last encrypted. */
  encrypted: Safe;
  /** Another safe has taken its place on the disk, so it must write no more. */
  replaced?: boolean;
  /** An attachment was written out for the share sheet. */
  sharedPlainCopy?: boolean;
}

/** Orders everything that reads or writes the safe's file, so that a lock cannot overtake a save. */
export class SafeKeeper {
  private readonly queue = new Mutex();
  /** What the disk refused. It is encrypted, so it can outlast a lock until there is room. */
  private unwritten: Uint8Array | null = null;
  /** A locked session whose edits could not be encrypted. No screen reaches it before an unlock. */
  private stranded: Session | null = null;

  constructor(private readonly file: DurableFile) {}

  open(
    decrypt: (bytes: Uint8Array) => Promise<OpenedSafe>,
  ): Promise<OpenedSafe & { fellBack: boolean; edited?: Safe }> {
    return this.queue.runExclusive(async () => {
      const loaded = this.unwritten
        ? { value: await decrypt(this.unwritten), fellBack: false }
        : await this.file.load(decrypt, isDamage);
      if (!loaded) throw new SafeError('notFound');
      const edited = this.stranded?.safe;
      this.dropStranded();
      return { ...loaded.value, fellBack: loaded.fellBack, edited };
    });
  }

  /** The file with every edit so far, even one that could not be written. */
  newestBytes(session: Session | null): Promise<Uint8Array | null> {
    return this.queue.runExclusive(async () => {
      await this.encrypt(session);
      return this.unwritten ?? this.file.readNewest();
    });
  }

  /** Writes whatever is not on the disk yet. Edits made while it waits its turn go along. */
  save(session: Session | null): Promise<void> {
    return this.queue.runExclusive(() => this.flush(session));
  }

  /** Resolves with how many set-aside safes may still open with the old password. */
  changePassword(session: Session, password: string): Promise<number> {
    return this.queue.runExclusive(async () => {
      if (session.replaced) throw new SafeError('locked');
      const { key: oldKey, safe } = session;
      const key = await oldKey.withPassword(password);
      const marked = await writeWithKey(this.file, safe, key).catch((error: unknown) => {
        key.forget();
        throw error;
      });
      this.unwritten = null;
      session.key = key;
      session.encrypted = marked;
      session.safe = session.safe === safe ? marked : session.safe.markPasswordChanged();
      return this.rekeySetAside(oldKey, password).finally(() => oldKey.forget());
    });
  }

  /** Runs a change of which safe is current, once the present one is whole on the disk. */
  swap<Result>(session: Session | null, change: () => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(async () => {
      await this.flush(session);
      const result = await change();
      if (session) session.replaced = true;
      return result;
    });
  }

  close(session: Session): Promise<void> {
    return this.queue.runExclusive(() => {
      if (hasNewEdits(session)) this.stranded = session;
      else session.key.forget();
    });
  }

  private dropStranded(): void {
    this.stranded?.key.forget();
    this.stranded = null;
  }

  private async encrypt(open: Session | null): Promise<void> {
    const session = open ?? this.stranded;
    if (!session || !hasNewEdits(session)) return;
    const { safe, key } = session;
    this.unwritten = await key.encrypt(safe);
    session.encrypted = safe;
    this.dropStranded();
  }

  private async flush(session: Session | null): Promise<void> {
    await this.encrypt(session);
    if (!this.unwritten) return;
    await this.file.save(this.unwritten);
    this.unwritten = null;
  }

  private async rekeySetAside(oldKey: SafeKey, password: string): Promise<number> {
    let missed = 0;
    const miss = (error: unknown): [] => {
      // A damaged file counts too, since it might be mended.
      if (failureOf(error) !== 'wrongCredentials') missed++;
      return [];
    };
    for (const time of await this.file.listSetAside().catch(miss)) {
      await rekey(this.file.setAsideAt(time), oldKey, password).catch(miss);
    }
    return missed;
  }
}

function hasNewEdits({ replaced, safe, encrypted }: Session): boolean {
  return !replaced && safe !== encrypted;
}

async function writeWithKey(file: DurableFile, safe: Safe, key: SafeKey): Promise<Safe> {
  const marked = safe.markPasswordChanged();
  await file.saveAndDropOlder(await key.encrypt(marked));
  return marked;
}

async function rekey(file: DurableFile, oldKey: SafeKey, password: string): Promise<void> {
  const opened = (await file.load((bytes) => oldKey.open(bytes), isDamage))?.value;
  if (!opened) return;
  const key = await opened.key.withPassword(password).finally(() => opened.key.forget());
  await writeWithKey(file, opened.safe, key).finally(() => key.forget());
}
