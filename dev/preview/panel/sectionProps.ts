import type { DeviceState } from '../../fakes/deviceState';
import type { PreviewControls } from '../previewControls';

export interface SectionProps {
  state: DeviceState;
  controls: PreviewControls;
}
