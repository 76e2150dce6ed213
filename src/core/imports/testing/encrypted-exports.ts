import { createCipheriv, createHash, pbkdf2Sync, scryptSync } from 'node:crypto';

import { argon2id } from 'hash-wasm';

import { aegisVault, andOtp, proton, stratum, twoFas } from './plain-exports';

// Fixed, so that a failure can be repeated.
const SALT = createHash('sha256').update('salt').digest();
const NONCE = createHash('sha256').update('nonce').digest().subarray(0, 12);

function gcm(key, value, associatedData = '') {
  const cipher = createCipheriv('aes-256-gcm', key, NONCE).setAAD(Buffer.from(associatedData));
  const plain = Buffer.isBuffer(value) ? value : JSON.stringify(value);
  return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

function argon2(password, memorySize, iterations, parallelism) {
  const cost = { memorySize, iterations, parallelism };
  return argon2id({
    password,
    salt: SALT.subarray(0, 16),
    ...cost,
    hashLength: 32,
    outputType: 'binary',
  });
}

export function encryptedAegis(accounts, password) {
  const masterKey = Buffer.alloc(32, 7);
  const slot = gcm(scryptSync(password, SALT, 32, { N: 1024 }), masterKey);
  const vault = gcm(masterKey, aegisVault(accounts));
  const params = (data) => ({
    nonce: NONCE.toString('hex'),
    tag: data.subarray(-16).toString('hex'),
  });
  const key = slot.subarray(0, -16).toString('hex');
  const slots = [
    { type: 2, key: 'ab' },
    { type: 1, key, key_params: params(slot), n: 1024, r: 8, p: 1, salt: SALT.toString('hex') },
  ];
  return {
    version: 1,
    header: { slots, params: params(vault) },
    db: vault.subarray(0, -16).toString('base64'),
  };
}

export function encryptedTwoFas(accounts, password) {
  const data = gcm(pbkdf2Sync(password, SALT, 10_000, 32, 'sha256'), twoFas(accounts).services);
  const parts = [data, SALT, NONCE].map((part) => part.toString('base64'));
  return { schemaVersion: 4, services: [], servicesEncrypted: parts.join(':') };
}

export function encryptedAndOtp(accounts, password) {
  const salt = SALT.subarray(0, 12);
  const data = gcm(pbkdf2Sync(password, salt, 0x0400, 32, 'sha1'), andOtp(accounts));
  return Buffer.concat([Buffer.of(0, 0, 4, 0), salt, NONCE, data]);
}

export function oldEncryptedAndOtp(accounts, password) {
  return Buffer.concat([
    NONCE,
    gcm(createHash('sha256').update(password).digest(), andOtp(accounts)),
  ]);
}

export async function encryptedProton(accounts, password) {
  const data = gcm(
    await argon2(password, 19_456, 2, 1),
    proton(accounts),
    'proton.authenticator.export.v1',
  );
  const content = Buffer.concat([NONCE, data]).toString('base64');
  return { version: 1, salt: SALT.subarray(0, 16).toString('base64'), content };
}

export async function encryptedStratum(accounts, password) {
  const data = gcm(await argon2(password, 65_536, 3, 4), stratum(accounts));
  return Buffer.concat([Buffer.from('AUTHENTICATORPRO'), SALT.subarray(0, 16), NONCE, data]);
}

export function oldEncryptedStratum(accounts, password) {
  const [salt, iv] = [SALT.subarray(0, 20), SALT.subarray(16)];
  const cipher = createCipheriv('aes-256-cbc', pbkdf2Sync(password, salt, 64_000, 32, 'sha1'), iv);
  const data = [cipher.update(JSON.stringify(stratum(accounts))), cipher.final()];
  return Buffer.concat([Buffer.from('AuthenticatorPro'), salt, iv, ...data]);
}
