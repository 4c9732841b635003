import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

/** A new self-signed certificate for loopback. */
export async function newCertificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { cert, key, fingerprint: new X509Certificate(cert).fingerprint256 };
}
