const { execSync } = require('node:child_process');

const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-quic'],
};

const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };

module.exports = { launchOptions, phone };
