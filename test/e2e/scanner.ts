import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Page } from '@playwright/test';
import { create } from 'qrcode';
import { launchOptions } from './support/chromium';

/** Types a code and Enter as a hand scanner does. The keys carry their own times, 2 ms apart, however busy the machine is. */
export async function scanWithKeyboard(page: Page, code: string) {
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const keys = [...[...code].map(key => ({ key, text: key })), { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 }];
  await Promise.all(
    keys.flatMap((key, index) =>
      (['keyDown', 'keyUp'] as const).map(type => browser.send('Input.dispatchKeyEvent', { ...key, type, timestamp: start + index / 500 }))
    )
  );
  await browser.detach();
}

/** Options for `test.use` that hold a QR code in front of Chromium's camera. */
export function cameraShowing(code: string) {
  const [width, height, scale] = [640, 480, 10];
  const { size, data } = create(code).modules;
  // One frame of raw video: brightness, and then two quarter-size planes without colour.
  const frame = Buffer.alloc(width * height * 1.5, 128).fill(235, 0, width * height);
  for (const [index, dark] of data.entries()) {
    const corner = (100 + Math.floor(index / size) * scale) * width + 200 + (index % size) * scale;
    for (let row = 0; dark && row < scale; row++) frame.fill(16, corner + row * width, corner + row * width + scale);
  }
  const file = join(__dirname, `../../.cache/camera/${code}.y4m`);
  mkdirSync(dirname(file), { recursive: true });
  // Another worker's browser may be reading it.
  writeFileSync(
    `${file}.${process.pid}`,
    Buffer.concat([Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`), frame])
  );
  renameSync(`${file}.${process.pid}`, file);
  const args = [...launchOptions.args, '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
  return { permissions: ['camera'], launchOptions: { ...launchOptions, args } };
}
