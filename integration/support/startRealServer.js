const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

module.exports = async function startRealServer({ rootDir }) {
  const serverProcess = fork('tests/support/serveIntegrationTests.ts', {
    cwd: path.join(rootDir, 'server'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [url] = await Promise.race([once(serverProcess, 'message'), once(serverProcess, 'exit')]);
  if (typeof url !== 'string') throw new Error(`The server exited with code ${url}.`);
  process.env.REAL_SERVER_URL = url;
  globalThis.realServerProcess = serverProcess;
};
