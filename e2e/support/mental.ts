export async function openTool(phone, name) {
  await phone.openTab('Train');
  await phone.tapButton(new RegExp(`^${name}`));
}

export async function sendMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.tapButton('Send');
}
