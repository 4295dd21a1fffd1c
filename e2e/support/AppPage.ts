import type { Locator, Page } from '@playwright/test';
import DEMO_ACCOUNTS from '../../dev/demo-accounts.json';
import { drawSitePhoto } from './drawSitePhoto';

type Name = string | RegExp;
type AriaRole = Parameters<Page['getByRole']>[0];

/** One person's phone. Locators ignore the screens and sheets that are covered. */
export class AppPage {
  constructor(readonly page: Page) {}

  getByRole(role: AriaRole, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: Name): Locator {
    return this.excludeCovered(this.page.getByText(text, { exact: true }));
  }

  getField(label: Name): Locator {
    return this.excludeCovered(this.page.getByLabel(label, { exact: true })).and(
      this.page.locator('input, textarea'),
    );
  }

  pressButton(name: Name): Promise<void> {
    return this.getByRole('button', name).click();
  }

  openTab(name: string): Promise<void> {
    return this.getByRole('tab', name).click();
  }

  selectOption(name: Name): Promise<void> {
    return this.getByRole('radio', name).click();
  }

  fillField(label: Name, text: string): Promise<void> {
    return this.getField(label).fill(text);
  }

  async pressMenuAction(name: Name): Promise<void> {
    await this.pressButton('More options');
    await this.pressButton(name);
  }

  async pickDate(fieldName: Name, date: string): Promise<void> {
    await this.pressButton(fieldName);
    await this.fillField('Date picker', date);
    await this.pressButton('Done');
  }

  /** Adds a picture of a timber frame to a photo field. */
  async addPhoto(): Promise<void> {
    const buffer = await drawSitePhoto(this.page);
    await this.pressButton('Add photo');
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Take a photo'),
    ]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  /** Resolves to the bytes, as text, of the file in the PDF viewer. */
  readOpenPdf(): Promise<string> {
    return this.page
      .getByTitle('PDF')
      .evaluate(async (viewer: HTMLIFrameElement) => (await fetch(viewer.src)).text());
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.getByRole('tab', 'Quotes').waitFor();
  }

  async signInToDemo(roleOrEmail: string): Promise<void> {
    const account = DEMO_ACCOUNTS.find(({ role, email }) => roleOrEmail === role || roleOrEmail === email);
    if (!account) {
      throw new Error(`no demo account has the role or e-mail ${roleOrEmail}`);
    }
    await this.signIn(account.email, account.password);
    await this.getByText(/^Loading your records…/).waitFor({ state: 'hidden' });
  }

  private excludeCovered(locator: Locator): Locator {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }
}
