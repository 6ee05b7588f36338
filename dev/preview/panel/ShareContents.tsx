import type { SentShare } from '../../fakes/deviceState';
import { DownloadRow } from './DownloadRow';

export function ShareContents({ share }: { share: SentShare }) {
  return (
    <div>
      {share.text && <p>{share.text}</p>}
      {share.files.map(({ name, content }, index) => (
        <DownloadRow
          key={index}
          name={name}
          sizeBytes={content.length}
          readBytes={() => content}
        />
      ))}
    </div>
  );
}
