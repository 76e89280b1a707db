const {loadConfig, runServer} = require('metro');

async function servePreview() {
  const config = await loadConfig({config: require.resolve('./metro.config')});
  await runServer(config, {host: 'localhost'});
  console.log(`Browser preview: http://localhost:${config.server.port}`);
}

servePreview();
