const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const express = require('express');
const {createProxyMiddleware} = require('http-proxy-middleware');
const phoneConfig = require('../../metro.config');

const projectRoot = path.resolve(__dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 8090);
const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  'node_modules/sql.js/dist',
];

function enhanceMiddleware(metroMiddleware) {
  return express()
    .use('/api', createProxyMiddleware({target: serverUrl}))
    .use(
      STATIC_DIRECTORIES.map(directory =>
        express.static(path.join(projectRoot, directory)),
      ),
    )
    .use(metroMiddleware);
}

/** Replaces the renderer, and nothing else. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot,
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  server: {port, enhanceMiddleware},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
