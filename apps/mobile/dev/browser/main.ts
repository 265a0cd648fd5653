import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/app/create-app.tsx';
import { i18n } from '../../src/i18n/index.ts';
import { createBrowserPorts } from './ports/index.ts';

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
createRoot(document.getElementById('root')!).render(createElement(createApp(await createBrowserPorts())));

// A phone has the whole bundle on disk. So that going offline is the same here, the lazy parts are fetched early.
const LAZY_PARTS_AFTER_MS = 3000;
setTimeout(() => {
  void Promise.allSettled([
    import('../../src/app/later-screens.ts'),
    import('../../src/typeset/typeset-text.tsx'),
    import('../../src/typeset/paragraphs.ts'),
    import('../../src/printing/join-pdfs.ts'),
  ]);
}, LAZY_PARTS_AFTER_MS);
