import { text } from 'node:stream/consumers';
import { renderSample, SAMPLE_NAMES } from '@notebook/training/samples';
import type { Browser } from 'playwright-core';
import type { Connect, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { launchChromium } from './chromium.ts';

interface Reply {
  type: string;
  body: string | Uint8Array;
}

async function printPdf(browser: Browser, html: string): Promise<Reply> {
  // Like the phone's printer, it gets only what the HTML embeds.
  const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(html);
    return { type: 'application/pdf', body: await page.pdf({ format: 'A4', printBackground: true }) };
  } finally {
    await page.close();
  }
}

/** What the browser's stand-ins cannot do alone: print a PDF, and supply pages for a camera to look at. */
export function standInRoutes(): Plugin {
  let printer: Promise<Browser> | undefined;

  async function answer(request: Connect.IncomingMessage): Promise<Reply | undefined> {
    if (request.url === '/pdf' && request.method === 'POST') {
      printer ??= launchChromium();
      return printPdf(await printer, await text(request));
    }
    if (request.url === '/samples') return { type: 'application/json', body: JSON.stringify(SAMPLE_NAMES) };
    const name = SAMPLE_NAMES.find((sample) => request.url === `/samples/${sample}.jpg`);
    return name && { type: 'image/jpeg', body: (await renderSample(name, { onDesk: true })).jpeg };
  }

  function install(server: ViteDevServer | PreviewServer): void {
    server.httpServer?.once('close', () => void printer?.then((browser) => browser.close()));
    server.middlewares.use('/stand-ins', (request, response, next) => {
      answer(request).then(
        (reply) => (reply ? response.setHeader('content-type', reply.type).end(reply.body) : next()),
        next,
      );
    });
  }

  return { name: 'stand-in-routes', configureServer: install, configurePreviewServer: install };
}
