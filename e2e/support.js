import { test as base, expect } from '@playwright/test';
import { entries } from '../src/__tests__/support/records';
import { createMemoryStore } from '../src/sync/memoryStore';

/** Drives one page by accessible names. Screens under the top one stay in the page, hidden. */
export function appOn(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (label) => visible(page.getByLabel(label, { exact: true }));
  const text = (content) => visible(page.getByText(content, { exact: true }));
  return {
    button,
    field,
    text,
    byId: (id) => visible(page.getByTestId(id)),
    tap: (name) => button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    confirm: (name) => page.getByTestId('confirm').getByRole('button', { name }).click(),
    choose: (label, option) => field(label).selectOption({ label: option }),
    sees: (content) => expect(text(content).first()).toBeVisible(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    /** Gives the page a SyncStore that lives in the test. */
    async connect(store) {
      await page.exposeFunction('callStore', (method, argument) => store[method](argument));
      await page.addInitScript(() => {
        const call = (method) => (argument) => globalThis.callStore(method, argument);
        globalThis.testSyncStore = { status: call('status'), pull: call('pull'), push: call('push') };
      });
    },
    /** Opens the app on a diary of built records, restored through sync. */
    async open(url, ...built) {
      const store = createMemoryStore();
      await store.push(entries(built));
      await this.connect(store);
      await page.goto(url);
      return store;
    },
  };
}

export const test = base.extend({
  /** Fails a test on an uncaught error, or a request for anything but the app's own files, on any page. */
  guard: [
    async ({ browser, baseURL }, run) => {
      const faults = [];
      function watch(context) {
        context.on('weberror', (fault) => faults.push(fault.error().message));
        context.on('request', (request) => {
          const isOwnFile = request.url().startsWith(`${baseURL}/`) && request.method() === 'GET';
          if (!isOwnFile && !/^(data|blob):/.test(request.url())) faults.push(request.url());
        });
      }
      browser.on('context', watch);
      await run(faults);
      browser.off('context', watch);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, run) => run(appOn(page)),
});

export { expect };
