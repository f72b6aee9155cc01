const { execSync, spawn } = require('node:child_process');
const { setTimeout: pause } = require('node:timers/promises');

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

/** Runs a script against the exported build, then ends the process. */
async function withServer(port, script) {
  const { command, url } = serve(port);
  const server = spawn(command, { shell: true, detached: true, stdio: 'ignore' });
  process.on('exit', () => process.kill(-server.pid));
  process.on('SIGINT', () => process.exit(130));
  while (!(await fetch(url).catch(() => null))) await pause(200);
  await script(url);
  process.exit();
}

module.exports = { launchOptions, phone, serve, withServer };
