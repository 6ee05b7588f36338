import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows a sheet of the simulated system. Cancelling it gives null. */
export function showSystemSheet<Result>(
  title: string,
  renderContent: (close: (result: Result) => void) => ReactNode
): Promise<Result | null> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-sheet controls touch',
    ariaLabel: title,
  });
  const root = createRoot(dialog);

  return new Promise((resolve) => {
    function close(result: Result | null) {
      root.unmount();
      dialog.remove();
      resolve(result);
    }

    root.render(
      <>
        <h2>{title}</h2>
        {renderContent(close)}
        <button onClick={() => close(null)}>Cancel</button>
      </>
    );
    dialog.addEventListener('close', () => close(null));
    document.body.append(dialog);
    dialog.showModal();
  });
}
