import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { AddressBook } from '../address-book';
import { expoPermission } from './permission';

export const addressBook: AddressBook = {
  permission: expoPermission(getPermissionsAsync, requestPermissionsAsync),
  async add({ givenName, familyName, organisation, phones, emails }) {
    await Contact.create({
      givenName,
      familyName,
      company: organisation || undefined,
      phones: phones.map((number) => ({ label: 'other', number })),
      emails: emails.map((address) => ({ label: 'other', address })),
    });
  },
};
