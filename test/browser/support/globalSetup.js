const { fork } = require('node:child_process');

// Metro runs in its own process, away from Playwright's module transform hooks.
module.exports = async function startPreview() {
  const child = fork(require.resolve('./previewProcess'));
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code =>
      reject(new Error(`The preview build exited with code ${code}`)),
    );
  });
  return () => child.kill();
};
