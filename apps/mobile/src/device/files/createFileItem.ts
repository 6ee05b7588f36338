import type { FileItem } from '../../models/inputItem';
import { ServiceError } from '../../services/serviceError';
import { fileService } from './fileService';
import { decodePath } from './storageUris';

/** Holds what a picker or another app reports, which may be only the URI. */
export interface FileDescription {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
  sizeBytes?: number | null;
}

/** Completes the description of the file at an opaque URI. */
export async function createFileItem(
  file: FileDescription,
  origin: FileItem['origin']
): Promise<FileItem> {
  const sizeBytes = file.sizeBytes ?? (await fileService.getFileSize(file.uri));
  if (sizeBytes === null) {
    throw new ServiceError('fileNotFound', `uri "${file.uri}" does not exist`);
  }
  return {
    kind: 'file',
    uri: file.uri,
    name: file.name || decodePath(file.uri).pop() || 'file',
    mimeType: file.mimeType || 'application/octet-stream',
    sizeBytes,
    origin,
  };
}
