/** Opens the browser's file dialog. Resolves to null when the user cancels. */
export function selectFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadUrl(fileName: string, href: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href }).click();
}

export function downloadText(fileName: string, text: string, type: string): void {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type })));
}

export async function readFileBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}
