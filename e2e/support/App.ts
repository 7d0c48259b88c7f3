import { join } from 'node:path';
import { expect } from '@playwright/test';
import { codeIn } from '../../testing/mailbox.js';
import { ROOT } from '../../testing/serverProcess.js';
import { latch } from './latch';

const DALLAS = { latitude: 32.7876, longitude: -96.7994 };

/** As people type them. */
export const TYPED_DRIVER = {
  'Full name': "Zoë O'Sample",
  'Date of birth': '3/7/1985',
  'License state': 'texas',
  'License number': '00-481 516',
};

/** What a user does and sees. Screens lower in the stack stay in the page, so only visible things count. */
export class App {
  constructor(page, product) {
    this.page = page;
    this.product = product;
    this.context = page.context();
  }

  text = wanted =>
    this.page.getByText(wanted, { exact: true }).filter({ visible: true });
  button = name => this.page.getByRole('button', { name, exact: true });
  field = name => this.page.getByRole('textbox', { name, exact: true });
  option = name => this.page.getByRole('radio', { name });
  sheet = () => this.page.getByRole('dialog');
  items = name => this.page.getByRole('list', { name }).getByRole('listitem');
  orderRows = () => this.page.getByRole('button', { name: / · Sample$/ });
  payButton = () => this.button(/^Pay \$/);
  document = name => this.page.getByRole('document', { name });

  press = name => this.button(name).click();
  back = () => this.button('Back').first().click();
  tab = name => this.page.getByRole('tab', { name }).click();
  sees = wanted => expect(this.text(wanted).first()).toBeVisible();

  async confirm(name) {
    await this.sheet().getByRole('button', { name, exact: true }).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
  }

  launch = () => this.page.goto(`${this.product.url}/app/`);

  /** Starts with the user's session already in the vault. */
  async launchAs(user) {
    await this.page.goto(`${this.product.url}/health`);
    await this.page.evaluate(
      token => localStorage.setItem('sessionVault.token', token),
      user.token,
    );
    await this.launch();
  }

  /** Kills the app and starts it again. Its code comes from disk, as on a phone. */
  async coldStart() {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.page.route('**/app/**', route => {
      const { pathname } = new URL(route.request().url());
      const file = pathname.replace(/\/$/, '/index.html');
      return route.fulfill({ path: join(ROOT, 'dist', file) });
    });
    await this.launch();
  }

  /** Answers the app's calls to `path`; resolves with a function that stops doing so. */
  async intercept(method, path, handle) {
    const matches = url => path.test(url.pathname);
    const handler = route =>
      route.request().method() === method ? handle(route) : route.fallback();
    await this.context.route(matches, handler);
    return () => this.context.unroute(matches, handler);
  }

  /** Holds the app's calls to `path`; resolves with a function that lets them through. */
  async hold(method, path) {
    const { open, opened } = latch();
    await this.intercept(method, path, route =>
      opened.then(() => route.fallback()),
    );
    return open;
  }

  /** The server gets the request, but its reply never arrives. */
  loseReplies = (method, path) =>
    this.intercept(method, path, async route => {
      await route.fetch();
      await route.abort();
    });

  /** Everything that the app keeps between launches. */
  stored = () =>
    this.page.evaluate(async () => {
      const done = request =>
        new Promise(resolve => {
          request.onsuccess = () => resolve(request.result);
        });
      const values = Object.values(localStorage);
      for (const { name } of await indexedDB.databases()) {
        const database = await done(indexedDB.open(name));
        for (const store of database.objectStoreNames) {
          const rows = database.transaction(store).objectStore(store).getAll();
          values.push(...(await done(rows)).map(row => JSON.stringify(row)));
        }
        database.close();
      }
      return values.join('\n');
    });

  async requestCode(email) {
    await this.fill({ Email: email });
    await this.press('Send code');
    return codeIn(await this.product.mail.next(email, /sign-in code/));
  }

  async signIn(email) {
    await this.fill({ '6-digit code': await this.requestCode(email) });
  }

  async allowLocation(place = DALLAS) {
    await this.context.grantPermissions(['geolocation']);
    await this.context.setGeolocation(place);
  }

  denyLocation = () => this.context.grantPermissions([]);

  async reachDriverStep(reason = 'Pre-employment') {
    await this.press('New order');
    await this.option(reason).click();
    await this.press('Continue');
  }

  async reachSiteStep({ reason, driver } = {}) {
    await this.reachDriverStep(reason);
    await expect(this.field("Driver's email")).toHaveValue(/@/);
    await this.fill({ ...TYPED_DRIVER, ...driver });
    await this.press('Continue');
  }

  chooseSite = (name = 'Sample 24-Hour Testing') =>
    this.button(`Choose ${name}`).first().click();

  async reachReview({ site, ...choices } = {}) {
    await this.allowLocation();
    await this.reachSiteStep(choices);
    await this.chooseSite(site);
    await this.sees('Review and pay');
  }

  openOrder = () => this.orderRows().first().click();

  async openShare() {
    await this.openOrder();
    await this.press(/^Share result/);
    await this.sees(/shares? left today/);
  }

  async share(address) {
    await this.fill({ "Recipient's email": address });
    await this.press('Send link');
    await this.confirm('Send');
  }

  async seesPdf(name) {
    await expect(this.document(name).locator('canvas').first()).toBeVisible();
  }
}
