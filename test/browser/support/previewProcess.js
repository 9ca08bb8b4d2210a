const {
  startProductionPreview,
} = require('../../../dev/preview/previewServer');

async function startPreview() {
  const { startDevBackend } = await import('../../../dev/server/devBackend.js');
  const { RATE_LIMITS } = await import('../../../server/limits.js');
  const router = await startDevBackend({
    databaseUrl: process.env.DATABASE_URL,
    // Every test calls from 127.0.0.1.
    rateLimits: {
      register: RATE_LIMITS.register.filter(({ scope }) => scope !== 'caller'),
    },
  });
  const { url } = await startProductionPreview({ routers: [router] });
  process.send(url);
}

process.once('disconnect', () => process.exit());
startPreview();
