/** Serves the exported dev build and opens it in Chromium at phone size. */
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { chromium } from 'playwright-core';
import serveHandler from 'serve-handler';

const BUILD_DIRECTORY = join(__dirname, '../dev/dist');
export const OUTPUT_DIRECTORY = join(__dirname, 'output');
const NOW = new Date('2027-01-07T10:00:00+01:00');

export async function startBrowser() {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: BUILD_DIRECTORY }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });

  async function openApp(contextOptions = {}) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 800 },
      deviceScaleFactor: 2,
      locale: 'de-DE',
      timezoneId: 'Europe/Berlin',
      ...contextOptions,
    });
    await page.clock.install({ time: NOW });
    await page.goto(`http://127.0.0.1:${server.address().port}`);
    return page;
  }

  async function renderPdf(html, fileName) {
    const page = await browser.newPage();
    await page.setContent(html);
    return page.pdf({ path: join(OUTPUT_DIRECTORY, fileName), preferCSSPageSize: true });
  }

  async function stopBrowser() {
    await browser.close();
    server.close();
  }

  return { openApp, renderPdf, stopBrowser };
}
