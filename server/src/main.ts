import {createReceiptVerifiers} from './billing/createReceiptVerifiers';
import {configurationSchema, parseEnvironment} from './configuration';
import {createLogger} from './createLogger';
import {SYSTEM_CLOCK} from './dependencies';
import {startServer, waitForTerminationSignal} from './startServer';

const logger = createLogger('info');

async function runServer(): Promise<void> {
  const configuration = parseEnvironment(configurationSchema, process.env);
  const server = await startServer({
    clock: SYSTEM_CLOCK,
    configuration,
    logger,
    receiptVerifiers: createReceiptVerifiers(process.env),
  });
  const termination = waitForTerminationSignal();
  logger.info(
    {host: configuration.HOST, port: configuration.PORT},
    'Listening',
  );
  logger.info({signal: await termination}, 'Shutting down');
  await server.stopServer();
}

runServer().catch(error => {
  logger.fatal({err: error}, error.message);
  process.exit(1);
});
