const { once } = require('node:events');

module.exports = async function stopRealServer() {
  const { realServerProcess } = globalThis;
  realServerProcess.disconnect();
  await once(realServerProcess, 'exit');
};
