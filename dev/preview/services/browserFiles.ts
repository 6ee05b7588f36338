import type { FileContent } from '../../fakes/deviceState';

export function createBlob(bytes: Uint8Array, mimeType?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mimeType });
}

export async function readBrowserFile(file: File): Promise<FileContent> {
  return {
    name: file.name,
    mimeType: file.type,
    content: new Uint8Array(await file.arrayBuffer()),
  };
}

/** Opens the browser's file chooser. Cancelling gives an empty array. */
export async function chooseBrowserFiles({
  accept = '',
  multiple = true,
} = {}): Promise<FileContent[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], readBrowserFile));
}

export function downloadFile(name: string, bytes: Uint8Array): void {
  const href = URL.createObjectURL(
    createBlob(bytes, 'application/octet-stream')
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
