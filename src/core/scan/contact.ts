import type { NewContact } from '@/device/address-book';

export interface Contact extends NewContact {
  /** The name as its owner wants it shown. Empty on a company's card. */
  name: string;
}

/** Tidies what a card gave. Null when nothing in it could be saved. */
export function contactFrom(card: Contact): Contact | null {
  const familyName = card.familyName.trim();
  const name = card.name.trim() || joined([card.givenName, familyName], ' ');
  const contact = {
    name,
    // An address book has no field for a whole name, and guessing where one splits goes wrong.
    givenName: card.givenName.trim() || (familyName ? '' : name),
    familyName,
    organisation: card.organisation.trim(),
    phones: distinct(card.phones, /^tel:/i),
    emails: distinct(card.emails, /^mailto:/i),
  };
  return contactTitle(contact) ? contact : null;
}

export function contactTitle({ name, organisation, phones, emails }: Contact): string {
  return name || organisation || phones[0] || emails[0] || '';
}

export function joined(parts: string[], separator: string): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(separator);
}

function distinct(values: string[], scheme: RegExp): string[] {
  return [...new Set(values.map((value) => value.trim().replace(scheme, '')))].filter(Boolean);
}
