import { Readable } from 'node:stream';
import { found } from '../../platform/refusal.js';
import { everyRow } from './queries.js';

const LINK_MS = 5 * 60_000;

const archiveName = () => `chalkbridge-${new Date().toISOString().slice(0, 10)}.zip`;

async function* asJsonList(rows) {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
  }
  yield '\n]\n';
}

export function createArchiveService({ db, files, identity, settings, signer, declared }) {
  /** A link lets the browser or the phone write straight to disk. It dies with its sign-in. */
  async function offer({ id, sessionId }) {
    const expires = Date.now() + LINK_MS;
    const proof = signer.sign('archive', sessionId, expires);
    const stored = await files.listOwn(id);
    return {
      downloadUrl: `${settings.publicUrl}/archives/${sessionId}?expires=${expires}&proof=${proof}`,
      fileName: archiveName(),
      fileCount: stored.length,
      sizeBytes: stored.reduce((sum, file) => sum + file.sizeBytes, 0),
    };
  }

  async function entriesFor(userId) {
    const records = Object.values(declared('memberData')).flatMap(
      (domain) => domain.records?.(userId) ?? [],
    );
    return [
      ...records.map((record) => ({
        path: `${record.name}.json`,
        compress: true,
        open: () => Readable.from(asJsonList(everyRow(db, record))),
      })),
      ...(await files.listOwn(userId)).map(({ fileKey, fileName }) => ({
        path: `files/${fileKey}/${fileName}`,
        // Every format that members can upload is compressed already.
        compress: false,
        open: () => files.read(fileKey),
      })),
    ];
  }

  async function followLink({ id: sessionId, expires, proof }) {
    found(signer.verify(proof, 'archive', sessionId, expires) && Date.now() < expires);
    const member = found(await identity.findSignedInMember(sessionId));
    return { fileName: archiveName(), entries: await entriesFor(member.id) };
  }

  return { offer, followLink };
}
