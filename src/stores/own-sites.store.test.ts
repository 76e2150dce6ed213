import { ownSitesStore } from './own-sites.store';
import {
  adding,
  everythingStored,
  phoneWithOpenSafe,
  safeOn,
  titlesOn,
} from './testing/safe-phone';

const sitesOn = (device) => ownSitesStore(device).getState();

async function phoneWithBank({ whileLocked }) {
  const phone = await phoneWithOpenSafe({ entries: 0 });
  await sitesOn(phone.device).setWorksWhileLocked(whileLocked);
  await phone.safe().edit(adding({ title: 'Bank', url: 'https://login.examplebank.com/me' }));
  expect(await sitesOn(phone.device).domains()).toEqual(['examplebank.com']);
  return phone;
}

const keptFiles = ({ controls }) =>
  controls.filePaths().filter((path) => !path.startsWith('safe/'));

test('by default the domains go with the lock, and none is stored', async () => {
  const phone = await phoneWithBank({ whileLocked: false });
  phone.safe().lock();
  expect(await sitesOn(phone.device).domains()).toEqual([]);
  expect(keptFiles(phone)).toEqual([]);
});

test('the list stays the same object until a domain changes', async () => {
  const { device, safe } = await phoneWithBank({ whileLocked: false });
  const before = await sitesOn(device).domains();
  await safe().edit(adding({ title: 'Card', url: 'cards.examplebank.com' }));
  expect(await sitesOn(device).domains()).toBe(before);
});

test('with the setting on they are kept encrypted, until it is turned off', async () => {
  const phone = await phoneWithBank({ whileLocked: true });
  const device = phone.relaunch();
  expect(await sitesOn(device).domains()).toEqual(['examplebank.com']);
  expect(everythingStored(phone)).not.toContain('examplebank');
  await sitesOn(device).setWorksWhileLocked(false);
  expect([await sitesOn(device).domains(), keptFiles(phone)]).toEqual([[], []]);
});

test('a lost key costs the warning only until the next unlock', async () => {
  const phone = await phoneWithBank({ whileLocked: true });
  phone.controls.loseKeychain();
  const device = phone.relaunch();
  expect(await sitesOn(device).domains()).toEqual([]);
  await titlesOn(device);
  safeOn(device).lock();
  expect(await sitesOn(device).domains()).toEqual(['examplebank.com']);
});

test('a keychain that fails for a while neither fails a scan nor loses the list', async () => {
  const phone = await phoneWithBank({ whileLocked: true });
  const device = phone.relaunch();
  phone.controls.set({ keychainFails: true });
  expect(await sitesOn(device).domains()).toEqual([]);
  phone.controls.set({ keychainFails: false });
  expect(await sitesOn(device).domains()).toEqual(['examplebank.com']);
});

test('the domains of a safe that was set aside are forgotten', async () => {
  const { device, safe } = await phoneWithBank({ whileLocked: true });
  await safe().create('Second', 'battery staple');
  safe().lock();
  expect(await sitesOn(device).domains()).toEqual([]);
});
