import { useStore } from 'zustand';

import type { DeviceStore } from '../../fakes/deviceState';

/** Replaces the app while it is in the background. */
export function HomeScreen({ device }: { device: DeviceStore }) {
  const isForeground = useStore(device, (state) => state.isForeground);
  if (isForeground) return null;

  return (
    <div className="home-screen controls touch">
      <p>Tiledrop is in the background.</p>
      <button
        className="primary"
        onClick={() => device.setState({ isForeground: true })}
      >
        Return to Tiledrop
      </button>
    </div>
  );
}
