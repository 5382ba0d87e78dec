// Home's cards use this file, so it must not import zod.

export const MB = 1_048_576;
export const MAX_VIDEO_BYTES = 200 * MB;
const MAX_FILE_BYTES = 25 * MB;
export const STORAGE_BYTES = { confirmed: 5120 * MB, unconfirmed: 500 * MB };

const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** Each format under its usual extension. */
export const FORMATS = {
  pdf: { kind: 'document', mimeType: 'application/pdf' },
  docx: { kind: 'document', mimeType: `${OFFICE}.wordprocessingml.document` },
  pptx: { kind: 'document', mimeType: `${OFFICE}.presentationml.presentation` },
  mp4: { kind: 'video', mimeType: 'video/mp4' },
  mov: { kind: 'video', mimeType: 'video/quicktime' },
  jpg: { kind: 'picture', mimeType: 'image/jpeg' },
  png: { kind: 'picture', mimeType: 'image/png' },
  webp: { kind: 'picture', mimeType: 'image/webp' },
  m4a: { kind: 'audio', mimeType: 'audio/mp4' },
  webm: { kind: 'audio', mimeType: 'audio/webm' },
  mp3: { kind: 'audio', mimeType: 'audio/mpeg' },
};

const ofKind = (...kinds) =>
  Object.keys(FORMATS).filter((format) => kinds.includes(FORMATS[format].kind));

export const FORMATS_FOR = {
  resource: ofKind('document', 'video'),
  resume: ['pdf', 'docx'],
  photo: ofKind('picture'),
  picture: ofKind('picture'),
  voice: ofKind('audio'),
  attachment: Object.keys(FORMATS),
};

const OTHER_SPELLINGS = new Map(Object.entries({ jpeg: 'jpg', jfif: 'jpg', m4v: 'mp4' }));
const EXTENSION = /\.([a-z][a-z\d]{1,4})$/i;

export const formatOfExtension = (extension) => OTHER_SPELLINGS.get(extension) ?? extension;
export const formatOfName = (fileName) =>
  formatOfExtension(fileName.match(EXTENSION)?.[1].toLowerCase());
export const formatOfType = (mimeType) =>
  Object.keys(FORMATS).find((format) => FORMATS[format].mimeType === mimeType);
export const withoutExtension = (fileName) => fileName.replace(EXTENSION, '');

/** Why a file of this format and size cannot serve the purpose, as a refusal's code. */
export function formatProblem(purpose, format, sizeBytes) {
  if (sizeBytes === 0) return 'file_empty';
  if (FORMATS_FOR[purpose].includes(format)) {
    const limit = FORMATS[format].kind === 'video' ? MAX_VIDEO_BYTES : MAX_FILE_BYTES;
    return sizeBytes > limit ? 'file_too_large' : undefined;
  }
  if (['doc', 'ppt', 'cfb'].includes(format) && FORMATS_FOR[purpose].includes('docx'))
    return 'legacy_office_file';
  if (['heic', 'heif'].includes(format) && FORMATS_FOR[purpose].includes('jpg'))
    return 'heic_picture';
  return 'file_type_not_allowed';
}

/**
 * What can be said against a file before any of it is sent. Devices mislabel files, so either a
 * fitting name or a fitting type will do, and a file with neither is left for its bytes to decide.
 */
export function claimProblem(purpose, { fileName, mimeType, sizeBytes }) {
  const allowed = FORMATS_FOR[purpose];
  const type = (mimeType ?? '').split(';')[0].trim().toLowerCase();
  const named = formatOfName(fileName);
  const isUnlabelled = !named && ['', 'application/octet-stream'].includes(type);
  const guesses = isUnlabelled ? ['mp4', ...allowed] : [named, formatOfType(type)];
  const format = guesses.find((guess) => allowed.includes(guess)) ?? named;
  return formatProblem(purpose, format, sizeBytes);
}
