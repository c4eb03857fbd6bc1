import { expect } from '@playwright/test';

export async function fillFields(phone, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await phone.fillField(label, text);
}

/** Opens a form with the button `buttonName`, fills it and saves it. */
export async function submitForm(phone, buttonName, textsByLabel) {
  await phone.tapButton(buttonName);
  await fillFields(phone, textsByLabel);
  await phone.tapButton('Save');
  await expect(phone.getButton('Save')).toBeHidden();
}

export async function addMarks(phone, marksByDistance) {
  for (const [distance, mark] of Object.entries(marksByDistance)) {
    await submitForm(phone, 'Add a mark', { Distance: distance, Mark: mark });
  }
}
