import { downloadFile } from '../services/browserFiles';

interface DownloadRowProps {
  name: string;
  sizeBytes: number;
  readBytes: () => Uint8Array;
}

export function DownloadRow({ name, sizeBytes, readBytes }: DownloadRowProps) {
  return (
    <div className="row">
      <button
        className="link"
        title="Download"
        onClick={() => downloadFile(name, readBytes())}
      >
        {name}
      </button>
      <small>{sizeBytes.toLocaleString('en')} B</small>
    </div>
  );
}
