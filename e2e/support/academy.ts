import { expect } from './fixtures';

/** On a codes screen that lists none: makes one code and resolves to it. */
export async function createCode(phone) {
  await phone.tapButton('Make a code');
  return phone.getText(/^[A-Z\d]{6}$/).textContent();
}

export async function enterCode(phone, code) {
  await phone.fillField('Code', code);
  await phone.tapButton('Continue');
}

export async function chooseDrill(phone, title) {
  await phone.tapButton('Assign a drill');
  await phone.getByRole('textbox', /^Search/).fill(title);
  await phone
    .getButton(new RegExp(`^${title}`))
    .first()
    .click();
}

export async function expectText(phone, text) {
  await expect(phone.getText(text).first()).toBeVisible();
}
