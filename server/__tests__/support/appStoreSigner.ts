import {KeyObject, sign, webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate(
  name: string,
  {issuer, markerOid, isAuthority = true, notAfter = new Date('2099-01-01')},
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return {certificate, privateKey: keys.privateKey};
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads as the App Store does, with a generated certificate chain. */
export async function createAppStoreSigner(overrides = {}) {
  const root = await issueCertificate('Test root', {});
  const intermediate = await issueCertificate('Test intermediate', {
    issuer: root,
    markerOid: INTERMEDIATE_MARKER_OID,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate('Test leaf', {
    issuer: intermediate,
    markerOid: LEAF_MARKER_OID,
    isAuthority: false,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload(payload: object) {
      const content = `${encodeSegment({alg: 'ES256', x5c})}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: KeyObject.from(leaf.privateKey),
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}

/** Returns a Plus subscription that was bought at `timeMs` for 365 days. */
export function createTransaction(timeMs: number) {
  return {
    originalTransactionId: webcrypto.randomUUID(),
    bundleId: 'com.switchback.app',
    environment: 'Production',
    productId: 'com.switchback.app.plus.yearly',
    purchaseDate: timeMs,
    signedDate: timeMs,
    expiresDate: timeMs + 365 * 86_400_000,
  };
}
