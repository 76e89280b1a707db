import {KeyObject, randomUUID} from 'node:crypto';
import {ExtendedKeyUsage, ExtendedKeyUsageExtension} from '@peculiar/x509';
import {KJUR} from 'jsrsasign';
import {type LocalServer, startLocalServer} from '../../../dev/server/loopback';
import {issueCertificate} from './issueCertificate';

const PAST_TIME = '20200101000000Z';
const FUTURE_TIME = '20990101000000Z';

const responsesByUrl = new Map<string, Buffer>();
let server: LocalServer;

beforeAll(async () => {
  server = await startLocalServer((request, response) => {
    const body = responsesByUrl.get(server.url + request.url);
    response.writeHead(body ? 200 : 503).end(body);
  });
});

afterAll(() => server.stopServer());

/** Returns a local URL that answers 503 until a status is published at it. */
export function createStatusUrl() {
  return `${server.url}/${randomUUID()}`;
}

/** Publishes an OCSP response (RFC 6960) from a responder that `issuer` has authorized. */
export async function publishStatus(url: string, {subject, issuer, status}) {
  const responder = await issueCertificate('Test responder', {
    issuer,
    extensions: [new ExtendedKeyUsageExtension([ExtendedKeyUsage.ocspSigning])],
  });
  const responderCert = responder.certificate.toString('pem');
  const issuerCert = issuer.certificate.toString('pem');
  const subjectCert = subject.certificate.toString('pem');
  const response = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 'successful',
    restype: 'ocspBasic',
    respid: {name: responderCert},
    prodat: PAST_TIME,
    array: [
      {
        certid: {issuerCert, subjectCert, alg: 'sha256'},
        status: {status, time: PAST_TIME},
        thisupdate: PAST_TIME,
        nextupdate: FUTURE_TIME,
      },
    ],
    sigalg: 'SHA256withECDSA',
    reskey: KeyObject.from(responder.privateKey).export({
      format: 'pem',
      type: 'pkcs8',
    }),
    certs: [responderCert],
  });
  responsesByUrl.set(url, Buffer.from(response.tohex(), 'hex'));
}
