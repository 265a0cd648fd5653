import type { Album, DocumentPicker, Pdf, Share } from '../../../src/ports/index.ts';

function chooseFiles(accept: string, multiple: boolean): Promise<string[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    const finish = () => {
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // An input outside the page can be collected while its chooser is open.
    input.hidden = true;
    document.body.append(input);
    input.click();
  });
}

/** Like an old Android picker, it heeds no limit. */
export const browserAlbum: Album = { pick: () => chooseFiles('image/*,.heic,.heif', true) };

export const browserDocumentPicker: DocumentPicker = {
  pick: async (kind) => (await chooseFiles(`.${kind},application/${kind}`, false))[0] ?? null,
};

/** A page cannot print to a file, so the dev server does it with Chromium. */
export const browserPdf: Pdf = {
  async render(html) {
    const headers = { 'content-type': 'text/html; charset=utf-8' };
    const response = await fetch('/stand-ins/pdf', { method: 'POST', headers, body: html });
    if (!response.ok) throw new Error(`The dev server could not print the PDF: ${await response.text()}`);
    return URL.createObjectURL(await response.blob());
  },
};

export const browserShare: Share = {
  async file({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
