import type { FileService } from '../../services/fileService';

/** Lists the operations that differ between paths and Android documents. */
export type FileBackend = Pick<
  FileService,
  | 'getFileSize'
  | 'listDirectory'
  | 'createFile'
  | 'createDirectory'
  | 'openReader'
  | 'openWriter'
  | 'calculateSha256'
  | 'deleteEntry'
  | 'hasDirectoryAccess'
  | 'persistFileAccess'
  | 'releaseFileAccess'
  | 'findParentDirectory'
  | 'getDisplayPath'
>;
