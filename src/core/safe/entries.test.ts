import { contentsOf, destinationsFor, refersToPassword, shownOpenly } from './entries';
import { safeWith } from './testing/safe-with';

const names = (groups) => groups.map(({ name }) => name);

test('a password is not shown openly, however many references lead to it', async () => {
  const { safe } = await safeWith(
    { title: 'Bank', username: 'sam', password: 'hunter2' },
    { title: 'Relay', notes: '{REF:P@T:Bank}' },
  );
  expect(shownOpenly(safe, '{REF:U@T:Bank} {REF:N@T:Relay}')).toBe('sam {REF:P@T:Bank}');
  expect(refersToPassword(safe, '{REF:N@T:Relay}')).toBe(true);
  expect(refersToPassword(safe, '{REF:U@T:Bank}')).toBe(false);
});

test('the recycle bin is listed last, and neither it nor a moved group is a destination', async () => {
  const { safe: start, uuids } = await safeWith({ title: 'Old' });
  const work = start.remove(uuids[0]).addGroup(start.rootUuid, 'Work');
  const { safe } = work.safe.addGroup(work.uuid, 'Servers').safe.addGroup(start.rootUuid, 'Home');
  expect(contentsOf(safe, safe.rootUuid).groups.at(-1).uuid).toBe(safe.recycleBinUuid);
  expect(names(destinationsFor(safe)).slice(1)).toEqual(['Work', 'Servers', 'Home']);
  expect(names(destinationsFor(safe, work.uuid)).slice(1)).toEqual(['Home']);
});
