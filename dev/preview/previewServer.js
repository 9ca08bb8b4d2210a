const { once } = require('node:events');
const path = require('node:path');
const express = require('express');
const Metro = require('metro');
const { buildStylesheet } = require('./buildStylesheet');
const {
  BROWSER_ENTRY,
  createMetroConfig,
  PROJECT_ROOT,
} = require('./metroConfig');

function createPreviewApp(routers) {
  const app = express();
  routers.forEach(router => app.use(router));
  app.use(express.static(path.join(__dirname, 'public')));
  app.use('/fonts', express.static(path.join(PROJECT_ROOT, 'assets/fonts')));
  return app;
}

async function listenOnLoopback(app, port) {
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

/** Serves a development bundle. Metro rebuilds changed files at each page load. */
async function startDevelopmentPreview({ port, routers }) {
  const { middleware } =
    await Metro.createConnectMiddleware(createMetroConfig());
  const app = createPreviewApp(routers);
  app.get('/app.css', async (_request, response) =>
    response.type('css').send(await buildStylesheet()),
  );
  app.get('/app.js', (_request, response) =>
    response.redirect(
      `/${BROWSER_ENTRY.replace(/\.js$/, '.bundle')}?platform=web&dev=true`,
    ),
  );
  app.use(middleware);
  return listenOnLoopback(app, port);
}

/** Builds a production bundle of `entry` once and serves it on a free port. */
async function startProductionPreview({
  entry = BROWSER_ENTRY,
  minify = false,
  routers = [],
} = {}) {
  const [bundle, stylesheet] = await Promise.all([
    Metro.runBuild(createMetroConfig(), {
      entry,
      platform: 'web',
      dev: false,
      minify,
    }),
    buildStylesheet(),
  ]);
  const script = Buffer.from(bundle.code);
  const app = createPreviewApp(routers);
  app.get('/app.css', (_request, response) =>
    response.type('css').send(stylesheet),
  );
  app.get('/app.js', (_request, response) => response.type('js').end(script));
  return listenOnLoopback(app, 0);
}

module.exports = { startDevelopmentPreview, startProductionPreview };
