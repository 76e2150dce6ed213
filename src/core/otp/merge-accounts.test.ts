import { addAccounts, EMPTY_BOOK, trashAccount } from './account-book';
import { compareAccounts, isDuplicate, mergeAccounts } from './merge-accounts';
import { account, secretOf } from './testing/samples';

const bookOf = (...accounts) => addAccounts(EMPTY_BOOK, accounts, { now: 0, randomId: 'old' });
const hotp = (counter) => account({ type: 'hotp', counter });

function imported(book, ...incoming) {
  const chosen = compareAccounts(book, incoming).filter((each) => !isDuplicate(each));
  return mergeAccounts(book, chosen, { now: 1, randomId: 'new' }).accounts;
}

test('a duplicate is an account that gives the same codes, whatever its name', () => {
  const other = account({ secret: secretOf('other') });
  const incoming = [account({ label: 'renamed' }), account({ digits: 8 }), other, other];
  const standings = compareAccounts(bookOf(account()), incoming).map(({ standing }) => standing);
  expect(standings).toEqual(['present', 'new', 'new', 'repeated']);
});

test.each([
  [3, 7],
  [9, 9],
])('a file’s counter of %i leaves the account at %i', (inFile, counter) => {
  expect(imported(bookOf(hotp(7)), hotp(inFile))).toMatchObject([{ id: 'old-0', counter }]);
});

test('a counter does not move back by way of the trash', () => {
  const book = trashAccount(bookOf(hotp(7)), 'old-0', 0);
  expect(imported(book, hotp(3))).toMatchObject([{ counter: 7 }]);
});

test('accounts that share a key keep a counter each', () => {
  const both = [hotp(3), { ...hotp(500), issuer: 'Other' }];
  expect(imported(bookOf(), ...both)).toMatchObject(both);
  expect(imported(bookOf(both[0]), ...both)).toMatchObject(both);
  expect(imported(bookOf(...both), account())).toMatchObject([...both, account()]);
});
