import 'reflect-metadata';

import type { webcrypto } from 'node:crypto';

import { DAY_MS } from '@evenweek/domain';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

interface Certificate {
  subject: string;
  keyPair: webcrypto.CryptoKeyPair;
  base64: string;
}

export interface CertificateChain {
  rootBase64: string;
  signPayload: (payload: JWTPayload) => Promise<string>;
}

function generateKeyPair(): Promise<webcrypto.CryptoKeyPair> {
  return crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const keyPair = await generateKeyPair();
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keyPair.publicKey,
    signingKey: (issuer?.keyPair ?? keyPair).privateKey,
    extensions,
  });
  return { subject, keyPair, base64: certificate.toString('base64') };
}

/** Generates a root, an intermediate and a leaf with the extensions that mark App Store certificates. */
export async function createCertificateChain(): Promise<CertificateChain> {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await createCertificate('CN=Test root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test intermediate',
    [authority, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test leaf',
    [new Extension(APPLE_LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  return {
    rootBase64: root.base64,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
        .sign(leaf.keyPair.privateKey),
  };
}
