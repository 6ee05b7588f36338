import { App } from '@tiledrop/mobile/src/app/App';
import {
  createRuntime,
  type Runtime,
} from '@tiledrop/mobile/src/runtime/createRuntime';
import { createStores } from '@tiledrop/mobile/src/stores/createStores';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import {
  createPreviewControls,
  deliverLaunchIntent,
  type PreviewControls,
} from './previewControls';
import { CollapsibleDevPanel, DevPanel } from './panel/DevPanel';
import { type AppSeed, seedApp } from './seedApp';
import { createPreviewServices } from './services/createPreviewServices';
import { HomeScreen } from './system/HomeScreen';

declare global {
  interface Window {
    /** Gives flows and the browser's console access to the running app. */
    tiledrop: {
      controls: PreviewControls;
      runtime: Runtime;
      seedApp: (seed: AppSeed) => Promise<void>;
      mountApp: () => void;
    };
  }
}

function renderInto(
  ownerDocument: Document,
  elementId: string,
  node: ReactNode
) {
  // The parent page keeps the previous container when only the frame reloads.
  const container = ownerDocument.createElement('div');
  ownerDocument.getElementById(elementId)?.replaceChildren(container);
  createRoot(container).render(node);
}

interface StartOptions {
  apiUrl: string;
  /** Leaves `mountApp` to the caller, who can seed the database first. */
  isMountDeferred: boolean;
}

export async function startApp({
  apiUrl,
  isMountDeferred,
}: StartOptions): Promise<void> {
  const services = await createPreviewServices(apiUrl);
  const controls = createPreviewControls(services);
  deliverLaunchIntent(services);

  const runtime = createRuntime(services);
  const mountApp = () => {
    const stores = createStores(runtime);
    registerRootComponent(() => <App runtime={runtime} stores={stores} />);
  };
  if (!isMountDeferred) mountApp();

  const Panel = window.frameElement ? DevPanel : CollapsibleDevPanel;
  const panelDocument = window.frameElement?.ownerDocument ?? document;
  renderInto(
    panelDocument,
    'panel',
    <Panel device={services.device} controls={controls} />
  );
  renderInto(document, 'system', <HomeScreen device={services.device} />);
  window.tiledrop = {
    controls,
    runtime,
    mountApp,
    seedApp: (seed) => seedApp(runtime, controls, seed),
  };
}
