import { chooseBrowserFiles } from '../services/browserFiles';
import type { SectionProps } from './sectionProps';
import { ShareContents } from './ShareContents';
import { TextForm } from './TextForm';

export function OtherAppSections({ state, controls }: SectionProps) {
  async function shareFiles() {
    const files = await chooseBrowserFiles();
    if (files.length > 0) controls.sendShare(files);
  }

  return (
    <>
      <section>
        <h2>From another app</h2>
        <button onClick={shareFiles}>Share files…</button>
        <TextForm
          label="Text or link"
          submitLabel="Share"
          onSubmit={(text) => controls.sendShare([text])}
        />
        <TextForm
          label="Selected text"
          submitLabel="Shorten link"
          initialText="https://example.org/a"
          onSubmit={controls.requestShorten}
        />
        <TextForm
          label="Deep link"
          submitLabel="Open"
          initialText="tiledrop://shelf"
          onSubmit={controls.openDeepLink}
        />
      </section>
      <section>
        <h2>To another app</h2>
        {state.sentShares.length + state.launches.length === 0 && (
          <small>What the app shares or opens appears here.</small>
        )}
        {state.sentShares.map((share, index) => (
          <div key={index}>
            <small>Sent to {share.appPackage ?? 'a nearby device'}</small>
            <ShareContents share={share} />
          </div>
        ))}
        {state.launches.map(({ kind, target }, index) => (
          <p key={index}>
            <small>Opened {kind}</small> {target}
          </p>
        ))}
      </section>
      <section>
        <h2>Clipboard</h2>
        <p style={{ whiteSpace: 'pre-line' }}>
          {state.clipboardImage?.name ?? state.clipboardText ?? (
            <small>Empty</small>
          )}
        </p>
        <TextForm
          label="Text to copy"
          submitLabel="Copy"
          onSubmit={(clipboardText) =>
            controls.setState({ clipboardText, clipboardImage: null })
          }
        />
      </section>
    </>
  );
}
