import {
  errorCodes,
  pick,
  pickDirectory,
  releaseSecureAccess,
  type BookmarkingResponse,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickerService } from '../services/pickerService';
import { ServiceError } from '../services/serviceError';
import { createBookmarkUri, openBookmark } from './files/bookmarkUris';
import { createFileItem } from './files/createFileItem';
import { findDocument } from './files/documentBackend';
import { addDisplayPath, createRootDocumentUri } from './files/documentUris';
import { fileService } from './files/fileService';
import { convertToStorageUri } from './files/storageUris';
import { getErrorCode } from './getErrorCode';

// IN_PROGRESS answers a second tap while the first one opens the picker.
const CANCELLATION_CODES: unknown[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
  'ERR_PICKER_CANCELLED',
];

function ignoreCancellation(error: unknown): null {
  if (CANCELLATION_CODES.includes(getErrorCode(error))) {
    return null;
  }
  throw error;
}

/** Replaces the picker's own security scope with that of the bookmark. */
async function adoptBookmark(
  response: BookmarkingResponse & { uri: string }
): Promise<string> {
  if (response.bookmarkStatus !== 'success') {
    throw new ServiceError(
      'accessDenied',
      `no bookmark for uri "${response.uri}": ${response.bookmarkError}`
    );
  }
  const uri = createBookmarkUri(response.bookmark, response.uri);
  await openBookmark(uri);
  await releaseSecureAccess([response.uri]);
  return uri;
}

async function pickIosFiles(): Promise<DocumentPickerResponse[]> {
  // `public.data` leaves out packages, which are directories.
  const files = await pick({
    mode: 'open',
    type: 'public.data',
    allowMultiSelection: true,
    requestLongTermAccess: true,
  });
  return Promise.all(
    files.map(async (file) => ({ ...file, uri: await adoptBookmark(file) }))
  );
}

/** Leaves the limited persistent grants to `persistFileAccess`. */
function pickAndroidFiles(): Promise<DocumentPickerResponse[]> {
  return pick({ mode: 'open', allowMultiSelection: true });
}

async function pickIosDirectory(): Promise<string> {
  return adoptBookmark(await pickDirectory({ requestLongTermAccess: true }));
}

async function pickAndroidDirectory(): Promise<string> {
  const tree = await Directory.pickDirectoryAsync();
  const uri = createRootDocumentUri(tree.uri);
  const row = await findDocument(uri);
  if (!row) {
    throw new ServiceError('fileNotFound', `uri "${uri}" does not exist`);
  }
  return addDisplayPath(uri, [row.name]);
}

export const pickerService: PickerService = {
  async pickFiles() {
    const selection =
      Platform.OS === 'ios' ? pickIosFiles() : pickAndroidFiles();
    const files = (await selection.catch(ignoreCancellation)) ?? [];
    return Promise.all(
      files.map(({ uri, name, type, size }) =>
        createFileItem(
          { uri, name, mimeType: type, sizeBytes: size },
          'original'
        )
      )
    );
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // These two make the picker copy the original bytes.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType }) =>
        createFileItem(
          { uri: convertToStorageUri(uri), name: fileName, mimeType },
          'temporaryCopy'
        )
      )
    );
  },

  async pickFileCopy() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset
      ? createFileItem(
          { ...asset, uri: convertToStorageUri(asset.uri) },
          'temporaryCopy'
        )
      : null;
  },

  async pickDirectory() {
    const selection =
      Platform.OS === 'ios' ? pickIosDirectory() : pickAndroidDirectory();
    const uri = await selection.catch(ignoreCancellation);
    if (!uri) {
      return null;
    }
    return {
      kind: 'directory',
      uri,
      name: fileService.getDisplayPath(uri).at(-1) ?? '',
    };
  },
};
