import { entryXml, failsWith, openGenerated, openXml, reopened, safeXml } from '../testing/safes';
import { decrypted, under } from '../testing/standard-parser';

async function recordedAsDeleted(key, safe) {
  const { tree } = await decrypted(await key.encrypt(safe));
  return under(tree, 'Root', 'DeletedObjects').children.map((record) =>
    Buffer.from(under(record, 'UUID').text, 'base64').toString('base64url'),
  );
}

test('a deleted entry waits in the bin, and goes back where it came from', async () => {
  const { safe, key } = await openGenerated(3);
  const { uuid, groupUuid } = safe.entries[0];
  const deleted = await reopened(key, safe.remove(uuid));
  expect(deleted.entries[0]).toMatchObject({
    groupUuid: deleted.recycleBinUuid,
    inRecycleBin: true,
  });
  expect(deleted.groups.map(({ entryCount }) => entryCount)).toEqual([2, 2, 1]);
  expect(await recordedAsDeleted(key, deleted)).toEqual([]);
  expect(deleted.restore(uuid).entry(uuid)).toMatchObject({ groupUuid, inRecycleBin: false });
  expect(deleted.remove(groupUuid).restore(uuid).entry(uuid).groupUuid).toBe(safe.rootUuid);
});

test('emptying the bin records every group and entry that was in it', async () => {
  const { safe, key } = await openGenerated(2);
  const gone = [safe.groups[1], ...safe.entries].map(({ uuid }) => uuid);
  const emptied = safe.remove(gone[0]).emptyRecycleBin();
  expect(emptied.entries).toEqual([]);
  expect((await recordedAsDeleted(key, emptied)).sort()).toEqual(gone.sort());
  expect((await decrypted(await key.encrypt(emptied))).xml).not.toContain('Harbour');
});

test('emptying a bin that does not exist deletes nothing', async () => {
  const { safe } = await openGenerated(2);
  expect(safe.emptyRecycleBin()).toBe(safe);
  expect(() => safe.remove(safe.rootUuid)).toThrow(failsWith('invalidMove'));
});

test('a delete is final when the safe has its bin turned off', async () => {
  const meta = '<RecycleBinEnabled>False</RecycleBinEnabled>';
  const { safe, key } = await openXml(safeXml(entryXml(1, 'a'), meta));
  const { uuid } = safe.entries[0];
  expect(safe.usesRecycleBin).toBe(false);
  expect(await recordedAsDeleted(key, safe.remove(uuid))).toEqual([uuid]);
});

test('a group that holds the bin can still be recycled', async () => {
  const { safe } = await openGenerated(2);
  const { uuid, groupUuid } = safe.entries[0];
  const withBin = safe.remove(uuid);
  const deleted = withBin.move(withBin.recycleBinUuid, groupUuid).remove(groupUuid);
  expect(deleted.entries.map(({ inRecycleBin }) => inRecycleBin)).toEqual([true, true]);
});
