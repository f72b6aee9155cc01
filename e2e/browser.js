const { execSync } = require('node:child_process');

const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-quic'],
};

const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** How to serve the exported build on this machine. */
const serve = (port) => ({
  command: `npx sirv dist-e2e --single --quiet --maxage 3600 --host 127.0.0.1 --port ${port}`,
  url: `http://127.0.0.1:${port}`,
});

module.exports = { launchOptions, phone, serve };
