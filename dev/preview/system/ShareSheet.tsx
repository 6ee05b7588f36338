import type { SentShare } from '../../fakes/deviceState';
import { ShareContents } from '../panel/ShareContents';

interface ShareSheetProps {
  share: SentShare;
  onSend: () => void;
}

export function ShareSheet({ share, onSend }: ShareSheetProps) {
  return (
    <>
      <ShareContents share={share} />
      <button className="primary" onClick={onSend}>
        Send to a nearby device
      </button>
    </>
  );
}
