import { useEffect, useState } from 'react';

import { getParentPath } from '../../fakes/files/fakeDisk';
import type { PreviewControls } from '../previewControls';
import { Checkbox } from './Checkbox';
import { DownloadRow } from './DownloadRow';

const REFRESH_INTERVAL_MS = 500;
const MAX_ROW_COUNT = 50;

function readStorage(controls: PreviewControls) {
  return {
    directories: controls.listDirectories(),
    sharedFiles: controls.listFiles('shared'),
    appFiles: controls.listFiles('documents'),
    cacheFileCount: controls.listFiles('cache').length,
  };
}

export function StorageSections({ controls }: { controls: PreviewControls }) {
  const [storage, setStorage] = useState(() => readStorage(controls));
  const [isDiskFull, setIsDiskFull] = useState(
    () => controls.getFreeSpace() < Infinity
  );

  useEffect(() => {
    const timer = setInterval(
      () => setStorage(readStorage(controls)),
      REFRESH_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [controls]);

  const renderFiles = (files: typeof storage.appFiles) => (
    <div>
      {files.slice(-MAX_ROW_COUNT).map(({ uri, name, sizeBytes }) => (
        <DownloadRow
          key={uri}
          name={name}
          sizeBytes={sizeBytes}
          readBytes={() => controls.readBytes(uri)}
        />
      ))}
      {files.length > MAX_ROW_COUNT && (
        <small>and {files.length - MAX_ROW_COUNT} more</small>
      )}
    </div>
  );

  return (
    <>
      <section>
        <h2>Folders on the phone</h2>
        {storage.directories.map(({ uri, path, isGranted }) => (
          <div key={uri}>
            <div className="row">
              <p>{path}</p>
              {isGranted && (
                <button onClick={() => controls.revokeGrant(uri)}>
                  Revoke
                </button>
              )}
            </div>
            {renderFiles(
              storage.sharedFiles.filter(
                (file) => getParentPath(file.path) === path
              )
            )}
          </div>
        ))}
      </section>
      <section>
        <h2>App storage</h2>
        {storage.appFiles.length > 0 ? (
          renderFiles(storage.appFiles)
        ) : (
          <small>No files</small>
        )}
        <div className="row">
          <Checkbox
            label="Disk is full"
            isChecked={isDiskFull}
            onChange={(isFull) => {
              setIsDiskFull(isFull);
              controls.setFreeSpace(isFull ? 0 : Infinity);
            }}
          />
          <button onClick={controls.emptyCache}>
            Empty cache ({storage.cacheFileCount})
          </button>
        </div>
      </section>
    </>
  );
}
