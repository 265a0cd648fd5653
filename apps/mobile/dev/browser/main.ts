import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/app/create-app.tsx';
import { i18n } from '../../src/i18n/index.ts';
import { createBrowserPorts } from './ports/index.ts';

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
createRoot(document.getElementById('root')!).render(createElement(createApp(await createBrowserPorts())));
