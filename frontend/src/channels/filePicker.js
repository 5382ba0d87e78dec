import { formatOfName, FORMATS, FORMATS_FOR } from '@chalkbridge/rules/files';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { sizeOf } from './fileTransfer';

// A phone would grey out a file that a chat app saved under the wrong type, so it is offered them all.
const offeredTypes = (purpose) =>
  Platform.OS === 'web'
    ? FORMATS_FOR[purpose].flatMap((format) => [`.${format}`, FORMATS[format].mimeType])
    : '*/*';

const SOURCES = {
  files: {
    open: (purpose) => getDocumentAsync({ type: offeredTypes(purpose), base64: false }),
    denied: 'file_access_denied',
  },
  photos: {
    // The compatible representation of a HEIC picture is a JPEG.
    open: () =>
      launchImageLibraryAsync({
        mediaTypes: ['images'],
        quality: 0.8,
        preferredAssetRepresentationMode: Representation.Compatible,
      }),
    denied: 'photo_access_denied',
  },
};

const usualSource = (purpose) => (['photo', 'picture'].includes(purpose) ? 'photos' : 'files');

/** Resolves to the chosen file, or to nothing if the member backs out. Fails with `{ code }`. */
export async function pickFile(purpose, source = usualSource(purpose)) {
  const { open, denied } = SOURCES[source];
  try {
    const asset = (await open(purpose)).assets?.[0];
    return (
      asset && {
        uri: asset.uri,
        blob: asset.file,
        fileName: asset.name ?? asset.fileName ?? asset.uri.split('/').pop(),
        // Android turns a HEIC picture into a JPEG, but reports the original's name and type.
        mimeType: FORMATS[formatOfName(asset.uri)]?.mimeType ?? asset.mimeType,
        sizeBytes: sizeOf(asset),
        // Access to the file ends with the app, so a draft leaves it out.
        toJSON: () => undefined,
      }
    );
  } catch (error) {
    const needsSettings = /permission/i.test(`${error.code} ${error.message}`);
    throw { code: needsSettings ? denied : 'file_not_opened', needsSettings };
  }
}
