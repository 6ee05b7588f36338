import type { DirectoryItem, FileItem } from '../models/inputItem';

/** Opens the system pickers. Cancelling gives an empty array or null. */
export interface PickerService {
  /** Returns originals, which a move may delete. */
  pickFiles(): Promise<FileItem[]>;
  /** Returns temporary copies, in the order of selection. */
  pickPhotos(): Promise<FileItem[]>;
  /** Returns a temporary copy of one file, such as a key or a backup. */
  pickFileCopy(): Promise<FileItem | null>;
  /** Returns a directory whose grant survives a restart. */
  pickDirectory(): Promise<DirectoryItem | null>;
}
