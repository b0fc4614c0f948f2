// @peculiar/x509 needs this loaded first.
import 'reflect-metadata';
import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  SubjectAlternativeNameExtension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const AUTHORITY = new BasicConstraintsExtension(true);
const APPLE_INTERMEDIATE = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const APPLE_LEAF = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

interface Issued {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export interface Chain {
  root: Buffer;
  x5c: string[];
  leafKey: KeyObject;
}

/** Three certificates of the shape that the App Store signs with, under a root of their own. */
export async function createAppStoreChain(): Promise<Chain> {
  const root = await issue([AUTHORITY]);
  const intermediate = await issue([AUTHORITY, APPLE_INTERMEDIATE], root);
  const leaf = await issue([APPLE_LEAF], intermediate);
  return {
    root: Buffer.from(root.certificate.rawData),
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64')),
    leafKey: KeyObject.from(leaf.privateKey),
  };
}

export async function createLoopbackCertificate(): Promise<{ cert: string; key: string }> {
  const name = new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }]);
  const { certificate, privateKey } = await issue([AUTHORITY, name]);
  return { cert: certificate.toString('pem'), key: pemOf(KeyObject.from(privateKey)) };
}

export function pemOf(privateKey: KeyObject): string {
  return String(privateKey.export({ type: 'pkcs8', format: 'pem' }));
}

async function issue(extensions: Extension[], issuer?: Issued): Promise<Issued> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${randomUUID()}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020'),
    notAfter: new Date('2120'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}
