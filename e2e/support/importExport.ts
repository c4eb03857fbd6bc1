import { readFile } from 'node:fs/promises';

export async function chooseFile(phone, name, content) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a file');
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Taps `buttonName`, and returns what it hands to the share sheet. */
export async function readSharedFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
