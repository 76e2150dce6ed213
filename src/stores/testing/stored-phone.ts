import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';

/** A phone that holds what an earlier release stored. */
export function phoneHolding({ files, keychain, preferences }) {
  const phone = createMemoryPhone({ keychain });
  for (const [path, base64] of Object.entries(files)) {
    phone.controls.writeFile(path, Buffer.from(base64, 'base64'));
  }
  for (const [key, value] of Object.entries(preferences)) {
    phone.controls.preferences.set(key, JSON.stringify(value));
  }
  return phone;
}
