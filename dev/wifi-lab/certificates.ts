import { createECDH, createHash, KeyObject, randomBytes } from 'node:crypto';

import * as x509 from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 86_400_000;

export interface Identity {
  name: string;
  signingKey: CryptoKey;
  /** PEM, as `node:tls` takes them: the private key, and the chain with this certificate first. */
  pem: { key: string; cert: string };
}

/** Keys follow from their names, so the lab's pins are constants and no key is ever stored. */
async function keysNamed(name: string): Promise<CryptoKeyPair> {
  const secret = createHash('sha256').update(name).digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = new Uint8Array(curve.getPublicKey());
  const publicKey = await crypto.subtle.importKey('raw', point, ALGORITHM, true, ['verify']);
  const jwk = {
    ...(await crypto.subtle.exportKey('jwk', publicKey)),
    key_ops: ['sign'],
    d: secret.toString('base64url'),
  };
  const privateKey = await crypto.subtle.importKey('jwk', jwk, ALGORITHM, true, ['sign']);
  return { publicKey, privateKey };
}

async function issue(name: string, extension: x509.Extension, by?: Identity): Promise<Identity> {
  const { publicKey, privateKey } = await keysNamed(name);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      serialNumber: `01${randomBytes(8).toString('hex')}`,
      subject: `CN=${name}`,
      issuer: `CN=${by?.name ?? name}`,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + 365 * DAY_MS),
      publicKey,
      signingKey: by?.signingKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [extension],
    },
    crypto,
  );
  const key = KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString();
  const cert = `${certificate.toString('pem')}\n${by?.pem.cert ?? ''}`;
  return { name, signingKey: privateKey, pem: { key, cert } };
}

/** A root, or with an issuer an intermediate. */
export function issueAuthority(name: string, issuer?: Identity): Promise<Identity> {
  return issue(name, new x509.BasicConstraintsExtension(true, undefined, true), issuer);
}

/** Self-signed when it has no issuer. */
export function issueServer(name: string, hosts: string[], issuer?: Identity): Promise<Identity> {
  const names = hosts.map((value) => ({ type: 'dns' as const, value }));
  return issue(name, new x509.SubjectAlternativeNameExtension(names), issuer);
}
