import { startServer } from './start';

startServer().then(
  (server) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  },
  (error: Error) => {
    console.error(`The server could not start. ${error.message}`);
    process.exitCode = 1;
  },
);
