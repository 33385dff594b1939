import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

interface Ceremony {
  origin: string;
  /** The site that the key belongs to. */
  rpId?: string;
  /** Whether a fingerprint, face or PIN was checked. */
  verified?: boolean;
  counter?: number;
}

const FLAGS = { present: 0x01, verified: 0x04, newCredential: 0x40 };
const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));

function bigEndian(value: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}

/** One ES256 passkey in software, answering as WebAuthn says a browser does. */
export function createAuthenticator(idBytes = 32) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(idBytes);
  const id = base64(rawId);

  const clientData = (type: string, { challenge }: Record<string, unknown>, { origin }: Ceremony) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = ({ rpId = 'localhost', verified = true, counter = 0 }: Ceremony, flags = 0) =>
    Buffer.concat([
      sha256(rpId),
      bigEndian(flags | FLAGS.present | (verified ? FLAGS.verified : 0), 1),
      bigEndian(counter, 4),
    ]);
  const credential = (response: Record<string, string>) => ({ id, rawId: id, type: 'public-key', response });

  return {
    id,
    create(options: Record<string, unknown>, ceremony: Ceremony, attestationFormat = 'none') {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const key = cbor([1, 2], [3, -7], [-1, 1], [-2, Buffer.from(x, 'base64url')], [-3, Buffer.from(y, 'base64url')]);
      const model = Buffer.alloc(16);
      const authData = Buffer.concat([header(ceremony, FLAGS.newCredential), model, bigEndian(idBytes, 2), rawId, key]);
      return credential({
        clientDataJSON: base64(clientData('webauthn.create', options, ceremony)),
        attestationObject: base64(cbor(['fmt', attestationFormat], ['attStmt', new Map()], ['authData', authData])),
      });
    },
    get(options: Record<string, unknown>, ceremony: Ceremony) {
      const [client, authData] = [clientData('webauthn.get', options, ceremony), header(ceremony)];
      return credential({
        clientDataJSON: base64(client),
        authenticatorData: base64(authData),
        signature: base64(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
      });
    },
  };
}
