const path = require('node:path');
const {test} = require('./support/fixtures');
const {renderStripPage} = require('./support/renderStripPage');

const STRIP_PATH = path.resolve(__dirname, '../../docs/images/screens.png');

test('the strip of five screens', async ({launchApp, launchAppAs, page}) => {
  const screenshots = [];
  const phone = await launchApp();
  await phone.pressButtons(/^Sales Associate/);
  screenshots.push(await phone.takeScreenshot());
  await phone.goBack();
  await phone.openPerson('Noah Fischer');
  await phone.pressButtons('results.history.continueDraft');
  screenshots.push(await phone.takeScreenshot());
  await phone.pressButtons('common.back', 'common.back');
  await phone.openPerson('Ana Ribeiro');
  await phone.pressButtons(/82\.3$/);
  screenshots.push(await phone.takeScreenshot());
  await phone.pressButtons('common.moreActions', 'results.ranking.open', 'results.ranking.latestOnly');
  screenshots.push(await phone.takeScreenshot());

  const compilerPhone = await launchAppAs('compiler');
  await compilerPhone.pressButtons('report.title');
  await compilerPhone.pressButtons('evaluator.personForm.position');
  await compilerPhone.chooseOption(/^Sales Associate/);
  screenshots.push(await compilerPhone.takeScreenshot());

  await page.setContent(renderStripPage({screenshots, imageWidth: phone.page.viewportSize().width}));
  await page.getByRole('main').screenshot({path: STRIP_PATH});
});
