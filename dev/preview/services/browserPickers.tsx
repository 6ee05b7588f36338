import type { PickerService } from '@tiledrop/mobile/src/services/pickerService';

import type { FakeFileService } from '../../fakes/files/fakeFileService';
import { DirectoryPicker } from '../system/DirectoryPicker';
import { showSystemSheet } from '../system/showSystemSheet';
import { chooseBrowserFiles } from './browserFiles';

/** Creates pickers that copy the computer's files onto the simulated phone. */
export function createBrowserPickers(files: FakeFileService): PickerService {
  return {
    pickFiles: async () => (await chooseBrowserFiles()).map(files.addFile),
    pickPhotos: async () =>
      (await chooseBrowserFiles({ accept: 'image/*' })).map(
        files.addTemporaryCopy
      ),
    async pickFileCopy() {
      const [file] = await chooseBrowserFiles({ multiple: false });
      return file ? files.addTemporaryCopy(file) : null;
    },
    async pickDirectory() {
      const path = await showSystemSheet<string>(
        'System folder picker',
        (close) => (
          <DirectoryPicker
            paths={files.listDirectories().map((directory) => directory.path)}
            onSelect={close}
          />
        )
      );
      return path ? files.addDirectory(path) : null;
    },
  };
}
