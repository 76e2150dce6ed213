import type { Permission } from './permission';

export interface NewContact {
  givenName: string;
  familyName: string;
  organisation: string;
  phones: string[];
  emails: string[];
}

export interface AddressBook {
  permission: Permission;
  add(contact: NewContact): Promise<void>;
}
