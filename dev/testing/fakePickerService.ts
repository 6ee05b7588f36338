import type {
  DirectoryItem,
  FileItem,
} from '@tiledrop/mobile/src/models/inputItem';
import type { PickerService } from '@tiledrop/mobile/src/services/pickerService';

/** Creates pickers that return queued selections, and cancel without one. */
export function createFakePickerService() {
  const fileSelections: FileItem[][] = [];
  const directorySelections: DirectoryItem[] = [];
  const takeFiles = async () => fileSelections.shift() ?? [];

  const service: PickerService = {
    pickFiles: takeFiles,
    pickPhotos: takeFiles,
    pickFileCopy: async () => (await takeFiles())[0] ?? null,
    pickDirectory: async () => directorySelections.shift() ?? null,
  };

  return {
    ...service,
    /** Answers the next `pickFiles`, `pickPhotos` or `pickFileCopy`. */
    queueFiles: (files: FileItem[]) => void fileSelections.push(files),
    queueDirectory: (directory: DirectoryItem) =>
      void directorySelections.push(directory),
  };
}
