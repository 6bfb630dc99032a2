const KEEP_FOR = 60_000;

// A download, because a browser blocks a tab that opens after the wait for the server.
export async function shareFile({ bytes, name, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR);
}

export { shareFile as viewFile };

// The browser's print dialog saves the PDF.
export async function printToPdf({ html }) {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload, srcdoc: html })));
  frame.contentWindow.print();
  setTimeout(() => frame.remove(), KEEP_FOR);
}

export function forgetSharedFiles() {}
