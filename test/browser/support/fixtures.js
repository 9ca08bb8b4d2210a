import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** @returns An array that collects page errors, console errors and requests to other hosts. */
function collectPageProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(`Page error: ${error.stack}`));
  page.on('console', message => {
    // Failed requests are the subject of the offline and sync tests.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  page.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  return problems;
}

export const test = baseTest.extend({
  app: async ({ page, timezoneId }, provideFixture) => {
    const problems = collectPageProblems(page);
    await provideFixture(createAppDriver(page, timezoneId));
    expect(problems).toEqual([]);
  },
});

export { expect };
