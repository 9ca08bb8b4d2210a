const { startDevelopmentPreview } = require('./preview/previewServer');

const DEFAULT_PORT = 8090;

async function startDevelopment() {
  const { createDevRouter } = await import('./server/devBackend.js');
  const { url } = await startDevelopmentPreview({
    routers: [await createDevRouter()],
    port: Number(process.env.PORT ?? DEFAULT_PORT),
  });
  console.log('Bundling. The first run takes about a minute.');
  const response = await fetch(`${url}/app.js`);
  const body = await response.text();
  if (!response.ok) {
    console.error(`Bundling failed: ${JSON.parse(body).message}`);
  }
  console.log(`Downstep is at ${url}`);
}

startDevelopment().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
