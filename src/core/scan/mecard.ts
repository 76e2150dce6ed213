import { type Contact, contactFrom, joined } from './contact';
import { fieldsOf, splitEscaped, unescaped } from './escaped-text';

export function readMecard(code: string): Contact | null {
  const values = fieldsOf(code);
  const [first = '', ...rest] = splitEscaped(values('N')[0] ?? '', ',').map(unescaped);
  const isFamilyFirst = rest.length > 0;
  return contactFrom({
    name: isFamilyFirst ? '' : first,
    givenName: joined(rest, ' '),
    familyName: isFamilyFirst ? first : '',
    organisation: unescaped(values('ORG')[0] ?? ''),
    phones: [...values('TEL'), ...values('TEL-AV')].map(unescaped),
    emails: values('EMAIL').map(unescaped),
  });
}
