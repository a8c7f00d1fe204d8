import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { PNG } from 'pngjs';

const START_ATTEMPTS = 100;

export interface WebKit {
  open: (url: string) => Promise<void>;
  /** The screen itself. WebDriver's screenshot paints the page anew, which hides what got lost. */
  screen: () => PNG;
  close: () => Promise<void>;
}

/** Starts WebKitGTK on a virtual screen. It needs Debian's webkit2gtk-driver, xvfb and imagemagick. */
export async function launchWebKit(): Promise<WebKit> {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1280x960x24']);
  const [displayNumber] = await once(xvfb.stdout, 'data');
  const env = { ...process.env, DISPLAY: `:${String(displayNumber).trim()}` };

  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
  const driverUrl = `http://127.0.0.1:${port}`;
  await waitUntilListening(driverUrl);

  const { sessionId } = await command('POST', `${driverUrl}/session`, { capabilities: {} });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;
  return {
    async open(url) {
      // Going from one fragment to another would not load the page again.
      await command('POST', `${sessionUrl}/url`, { url: 'about:blank' });
      await command('POST', `${sessionUrl}/url`, { url });
    },
    screen: () => PNG.sync.read(execFileSync('import', ['-window', 'root', 'png24:-'], { env })),
    async close() {
      await command('DELETE', sessionUrl);
      driver.kill();
      xvfb.kill();
    },
  };
}

async function command(
  method: string,
  url: string,
  body?: object,
): Promise<Record<string, string>> {
  const answer = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await answer.json();
  if (!answer.ok) throw new Error(`WebKit refused ${url}: ${value.message}`);
  return value;
}

async function waitUntilListening(driverUrl: string, attemptsLeft = START_ATTEMPTS): Promise<void> {
  try {
    await fetch(`${driverUrl}/status`);
  } catch (error) {
    if (attemptsLeft === 0) throw error;
    await sleep(100);
    await waitUntilListening(driverUrl, attemptsLeft - 1);
  }
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
