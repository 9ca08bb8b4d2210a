import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTestDatabase } from '../../server/support/testDatabase';

// Metro runs in its own process, away from Playwright's module transform hooks.
export default async function startPreview() {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const child = fork(require.resolve('./previewProcess'), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const cleanup = once(child, 'exit').then(dropDatabase);
  process.env.PREVIEW_DATABASE_URL = databaseUrl;
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    cleanup.then(() =>
      reject(new Error(`The preview exited with code ${child.exitCode}`)),
    );
  });
  return async () => {
    child.kill();
    await cleanup;
  };
}
