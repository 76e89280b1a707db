import {webcrypto} from 'node:crypto';
import {X509CertificateGenerator} from '@peculiar/x509';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};

/** Without `issuer`, the certificate is self-signed. */
export async function issueCertificate(
  name: string,
  {issuer, extensions, notAfter = new Date('2099-01-01')},
) {
  const {privateKey, publicKey} = await webcrypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    webcrypto,
  );
  return {certificate, privateKey};
}
