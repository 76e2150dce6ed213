import { ProtectSaltGenerator } from 'kdbxweb';
import { SaxesParser } from 'saxes';

import { nodeDevice } from '../../../../dev/node-device';
import { SAMPLE_PASSWORD } from '../../../../dev/safes/pack';
import { candidateKeys } from '../container/credentials';
import { decrypt } from '../container/decrypt';
import { readEnvelope } from '../container/envelope';
import { deriveFileKeys } from '../container/file-keys';
import { Pacer } from '../pacer';

/** The root element as saxes reads it. Throws unless the XML is well formed. */
export function standardParse(xml, unmask = (text) => text) {
  const open = [{ children: [], text: '' }];
  const parser = new SaxesParser();
  const addText = (text) => (open.at(-1).text += text);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes: { ...attributes }, text: '', children: [] };
    open.at(-1).children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element.children.length > 0) element.text = element.text.trim();
    if (element.attributes.Protected === 'True') element.text = unmask(element.text);
  });
  parser.write(xml).close();
  return open[0].children[0];
}

/** A file's XML, and its tree with protected values in the clear. Our XML code has no part in it. */
export async function decrypted(file) {
  const envelope = await readEnvelope(file);
  const pacer = new Pacer(Infinity);
  const [masterKey] = await candidateKeys({ password: SAMPLE_PASSWORD });
  const keys = await deriveFileKeys(masterKey, envelope.header, { ...nodeDevice, pacer });
  const { bytes, origin } = await decrypt(envelope, keys, nodeDevice);
  const { header } = envelope;
  const masks = await ProtectSaltGenerator.create(header.protectedStreamKey, header.crsAlgorithm);

  const xml = Buffer.from(bytes).toString();
  const tree = standardParse(xml, (base64) => {
    const masked = Buffer.from(base64, 'base64');
    const mask = new Uint8Array(masks.getSalt(masked.length));
    return masked.map((byte, index) => byte ^ mask[index]).toString();
  });
  return { xml, tree, header, attachmentCount: origin.binaries.getAll().length };
}

export const under = (element, ...path) =>
  path.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);

export const allUnder = (element, name) =>
  element?.children.filter((child) => child.name === name) ?? [];

export const fieldsOf = (entry) =>
  Object.fromEntries(
    allUnder(entry, 'String').map((field) => [
      under(field, 'Key').text,
      under(field, 'Value').text,
    ]),
  );

export function groupsOf(tree) {
  const withSubgroups = (group) => [group, ...allUnder(group, 'Group').flatMap(withSubgroups)];
  return withSubgroups(under(tree, 'Root', 'Group'));
}

export const entriesOf = (tree) => groupsOf(tree).flatMap((group) => allUnder(group, 'Entry'));
