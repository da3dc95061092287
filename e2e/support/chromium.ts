import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };
