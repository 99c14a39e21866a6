import { subtle, X509Certificate, type webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export interface Chain {
  root: X509Certificate;
  /** Leaf, intermediate and root, as a signed message carries them. */
  x5c: string[];
  sign(payload: JWTPayload, x5c?: string[]): Promise<string>;
}

interface Profile {
  ca?: boolean;
  mark?: string;
  notAfter?: Date;
}

interface Holder {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: X509Certificate;
}

async function issue(name: string, profile: Profile, issuer?: Holder): Promise<Holder> {
  const { ca = false, mark, notAfter = new Date('2049-01-01') } = profile;
  const { publicKey, privateKey } = await subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const made = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2000-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(ca, undefined, true),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey, certificate: new X509Certificate(made.toString('pem')) };
}

/** A new chain shaped like the App Store's. Tests pass `flaws` to make one that is not. */
export async function generateChain(
  flaws: { intermediate?: Profile; leaf?: Profile } = {},
): Promise<Chain> {
  const root = await issue('Local Root', { ca: true });
  const intermediate = await issue(
    'Local Intermediate',
    { ca: true, mark: '1.2.840.113635.100.6.2.1', ...flaws.intermediate },
    root,
  );
  const leaf = await issue(
    'Local Store',
    { mark: '1.2.840.113635.100.6.11.1', ...flaws.leaf },
    intermediate,
  );
  const own = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );
  return {
    root: root.certificate,
    x5c: own,
    sign: (payload, x5c = own) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
