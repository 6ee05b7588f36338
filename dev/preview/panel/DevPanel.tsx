import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import type { DeviceStore } from '../../fakes/deviceState';
import type { PreviewControls } from '../previewControls';
import { onBrowserKeyPress } from '../services/browserKeyboard';
import { OtherAppSections } from './OtherAppSections';
import { SettingSections } from './SettingSections';
import { StorageSections } from './StorageSections';
import { SystemSections } from './SystemSections';

interface DevPanelProps {
  device: DeviceStore;
  controls: PreviewControls;
}

export function DevPanel({ device, controls }: DevPanelProps) {
  const state = useStore(device);
  return (
    <aside className="panel controls" aria-label="Dev panel">
      <div>
        <SettingSections state={state} controls={controls} />
        <OtherAppSections state={state} controls={controls} />
        <SystemSections state={state} controls={controls} />
        <StorageSections controls={controls} />
      </div>
    </aside>
  );
}

/** Opens the panel below the app, by the backquote key or an edge handle. */
export function CollapsibleDevPanel(props: DevPanelProps) {
  const [isOpen, togglePanel] = useReducer((wasOpen) => !wasOpen, false);

  useEffect(
    () =>
      onBrowserKeyPress(({ key }) => {
        if (key === 'Backquote') togglePanel();
      }),
    []
  );

  return (
    <>
      {/* The handle must not appear in screenshots or take a flow's touches. */}
      {!navigator.webdriver && (
        <button
          className="panel-handle"
          title="Dev panel (`)"
          aria-expanded={isOpen}
          onClick={togglePanel}
        />
      )}
      {isOpen && <DevPanel {...props} />}
    </>
  );
}
