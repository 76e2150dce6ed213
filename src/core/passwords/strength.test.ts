import { strengthOf } from './strength';

test.each([
  ['password', 'veryWeak'],
  ['P@ssw0rd', 'veryWeak'],
  ['qwertyuiop', 'veryWeak'],
  ['a'.repeat(100_000), 'veryWeak'],
  ['Summer2024', 'weak'],
  ['plinth walrus gossamer tide', 'strong'],
  ['x7$Kq!m2Vd#9LpRz', 'strong'],
])('password %# is judged', (password, strength) => expect(strengthOf(password)).toBe(strength));
