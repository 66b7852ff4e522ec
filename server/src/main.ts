import { createApp } from './app.js';
import { readServerConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './server.js';
import { registerShutdownHandlers } from './shutdown.js';

const dependencies = createDependencies(readServerConfig(process.env));
const server = await startServer(createApp(dependencies), dependencies);
registerShutdownHandlers(server, dependencies.logger);
dependencies.logger.info({ port: server.port }, 'Listening');
