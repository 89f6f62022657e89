const {expect} = require('../../support/fixtures');
const {setAirplaneMode} = require('../../support/phoneActions');
const {createTextPattern} = require('./createTextPattern');
const {scrollToNextPage, waitUntilIdle} = require('./pageScripts');

const IDLE_DURATION_MS = 120;
const MAX_PAGE_COUNT = 4;

/** The page object of the app. Each `text` parameter is a translation key, or a RegExp for sample data. */
class Phone {
  constructor({page, language, outputPathPrefix}) {
    this.page = page;
    this.language = language;
    this.outputPathPrefix = outputPathPrefix;
  }

  getPattern(text) {
    return text instanceof RegExp ? text : createTextPattern(this.language, text);
  }

  /** An open sheet follows its screen in the document, so the last match is the one on top. */
  getControl(role, text) {
    return this.page.getByRole(role, {name: this.getPattern(text)}).last();
  }

  getText(text) {
    return this.page.getByText(this.getPattern(text)).filter({visible: true}).last();
  }

  /** Presses the buttons one after the other. */
  async pressButtons(...texts) {
    for (const text of texts) {
      await this.pressControl('button', text);
    }
  }

  pressControl(role, text) {
    return this.getControl(role, text).click();
  }

  openTab(text) {
    return this.pressControl('tab', text);
  }

  async openPerson(name) {
    await this.openTab('common.tabs.Evaluator');
    await this.fillSearch(name);
    await this.pressButtons(new RegExp(`^${name}`));
  }

  openRowMenu(name) {
    const menuButtons = this.page.getByLabel(this.getPattern('common.actionsFor'));
    return this.page.getByRole('button', {name}).and(menuButtons).first().click();
  }

  async closeSheet(buttonText = 'common.close') {
    await this.pressButtons(buttonText);
    await this.waitForModalRemoval();
  }

  async chooseOption(text) {
    await this.pressControl('radio', text);
    await this.waitForModalRemoval();
  }

  waitForModalRemoval() {
    return this.page.locator('[aria-modal]').waitFor({state: 'detached'});
  }

  goBack() {
    return this.pressButtons('common.back');
  }

  fillField(text, value) {
    return this.getControl('textbox', text).fill(value);
  }

  fillSearch(query) {
    return this.page.getByRole('searchbox').fill(query);
  }

  setAirplaneMode(isOn) {
    return setAirplaneMode(this.page, isOn);
  }

  waitForText(text) {
    return this.getText(text).waitFor();
  }

  /** Waits until the toast with `text` has appeared and no longer covers the header. */
  async waitForToastEnd(text) {
    await expect(this.getText(text)).toBeInViewport();
    await expect(this.getText(text)).not.toBeInViewport();
  }

  async takeScreenshot(options) {
    await this.page.evaluate(waitUntilIdle, IDLE_DURATION_MS);
    return this.page.screenshot({animations: 'disabled', ...options});
  }

  /** Saves a screenshot, after `expectedText` has appeared if it is given. */
  async captureState(stateName, expectedText) {
    if (expectedText) {
      await this.waitForText(expectedText);
    }
    await this.takeScreenshot({path: `${this.outputPathPrefix}-${stateName}.png`});
  }

  /** Like captureState, followed by a screenshot of each further page of the scrolling content. */
  async capturePages(stateName, expectedText) {
    await this.captureState(stateName, expectedText);
    for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
      if (!(await this.page.evaluate(scrollToNextPage))) {
        return;
      }
      await this.captureState(`${stateName}-${pageNumber}`);
    }
  }
}

module.exports = {Phone};
