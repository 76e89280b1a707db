import {KeyObject, randomUUID, sign} from 'node:crypto';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
} from '@peculiar/x509';
import {issueCertificate} from './issueCertificate';
import {createStatusUrl, publishStatus} from './ocspResponder';

const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

/** With the `status` null, the certificate's OCSP responder is unavailable. */
async function issueChainCertificate(
  name: string,
  {issuer, markerOid, isAuthority = true, notAfter, status = 'good'},
) {
  const statusUrl = createStatusUrl();
  const subject = await issueCertificate(name, {
    issuer,
    notAfter,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      new AuthorityInfoAccessExtension({ocsp: statusUrl}),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  if (issuer && status) {
    await publishStatus(statusUrl, {subject, issuer, status});
  }
  return subject;
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads as the App Store does, with a generated certificate chain. */
export async function createAppStoreSigner(overrides = {}) {
  const root = await issueChainCertificate('Test root', {});
  const intermediate = await issueChainCertificate('Test intermediate', {
    issuer: root,
    markerOid: INTERMEDIATE_MARKER_OID,
    ...overrides.intermediate,
  });
  const leaf = await issueChainCertificate('Test leaf', {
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
    originalTransactionId: randomUUID(),
    bundleId: 'com.switchback.app',
    environment: 'Production',
    productId: 'com.switchback.app.plus.yearly',
    purchaseDate: timeMs,
    signedDate: timeMs,
    expiresDate: timeMs + 365 * 86_400_000,
  };
}
