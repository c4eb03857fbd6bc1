import { expect, type Page } from '@playwright/test';

/** Drives one phone by the roles and labels that an archer sees. A string name matches exactly. */
export class Phone {
  readonly page: Page;
  readonly expectedErrors: RegExp[] = [];

  constructor(page: Page) {
    this.page = page;
  }

  /** Chromium logs every failed request. A test that causes one names it here. */
  expectConsoleError(pattern: RegExp) {
    this.expectedErrors.push(pattern);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.getByRole('button', name);
  }

  getHeading(name: string | RegExp) {
    return this.getByRole('heading', name);
  }

  /** Ignores covered screens and inactive tabs, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async tapDialogButton(name: string | RegExp) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async chooseOption(name: string | RegExp) {
    await this.getByRole('radio', name).click();
  }

  async selectFromDropdown(label: string, option: string) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page
      .getByRole('dialog')
      .getByText(option, { exact: true })
      .click();
  }

  async fillField(label: string, text: string) {
    await this.getByRole('textbox', label).fill(text);
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  /** Opens the row of a tab's first screen whose label starts with `title`. */
  async openTabRow(tabName: string, title: string) {
    await this.openTab(tabName);
    await this.tapButton(new RegExp(`^${title}`));
  }

  async sendMessage(text: string) {
    await this.fillField('Message', text);
    await this.tapButton('Send');
    await expect(this.getByRole('textbox', 'Message')).toHaveValue('');
  }

  async setOffline(isOffline: boolean) {
    // A request that is in flight when the network drops fails visibly.
    this.expectConsoleError(/ERR_INTERNET_DISCONNECTED/);
    await this.page.context().setOffline(isOffline);
  }

  async waitUntilSynced() {
    await expect(
      this.getButton('Everything is saved to your account'),
    ).toBeVisible();
  }

  /** The code in the newest mail to `email`. */
  async readSignInCode(email: string) {
    const response = await this.page.request.get('/dev/inbox');
    const mails: { to: string; text: string }[] = await response.json();
    return (
      mails.find(mail => mail.to === email)?.text.match(/\d{6}/)?.[0] ?? ''
    );
  }

  async requestSignInCode(email: string) {
    await this.fillField('Email', email);
    await this.tapButton('Send code');
    await expect(this.getHeading('Check your email')).toBeVisible();
  }

  async signIn(email: string) {
    await this.requestSignInCode(email);
    await this.fillField('Code', await this.readSignInCode(email));
    await this.tapButton('Sign in');
  }

  async signOut() {
    await this.openTab('Profile');
    await this.tapButton('Sign out');
    await this.tapDialogButton('Sign out');
  }

  /** Starts a round from Home, after choosing each of `options` in Round setup. */
  async startRound(...options: string[]) {
    await this.tapButton(/^(Score your first round|New round)$/);
    for (const option of options) await this.chooseOption(option);
    await this.tapButton('Start round');
    await expect(this.getButton('Undo')).toBeVisible();
  }

  async pressKeys(labels: string[]) {
    for (const label of labels)
      await this.getButton(label).dispatchEvent('click');
  }

  /** The page position of a face coordinate, from the outermost ring as it is drawn. */
  async locateOnFace(x: number, y: number, outerRingRadius = 1) {
    const outerRing = this.getByRole('img', 'Target face')
      .locator('circle')
      .first();
    const box = await outerRing.evaluate(ring =>
      ring.getBoundingClientRect().toJSON(),
    );
    const scale = box.width / 2 / outerRingRadius;
    return {
      x: box.x + box.width / 2 + x * scale,
      y: box.y + box.height / 2 - y * scale,
    };
  }

  async tapFace(x: number, y: number, outerRingRadius = 1) {
    const position = await this.locateOnFace(x, y, outerRingRadius);
    await this.page.touchscreen.tap(position.x, position.y);
  }
}
