const fs = require('node:fs/promises');

/** Reports offline to the app and fails its requests. Unlike `context.setOffline`, it allows a page reload. */
async function setAirplaneMode(page, isOn) {
  await page.waitForFunction(() => window.setAirplaneMode);
  await page.evaluate(value => window.setAirplaneMode(value), isOn);
}

/** Presses `button`, and answers the file picker with a path or `{name, mimeType, buffer}`. */
async function pickFile(button, file) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

/** Presses `button`, and returns the first file that the app shares. */
async function receiveSharedFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return {name: download.suggestedFilename(), text: await fs.readFile(await download.path(), 'utf8')};
}

module.exports = {pickFile, receiveSharedFile, setAirplaneMode};
