/** Drives the app in `page`. Locators match only what the member can see. */
export function createAppDriver(page, { retailer, clock }) {
  const url = `${process.env.APP_URL}?retailer=${retailer.origin}`;

  const getByText = (text, options) =>
    page.getByText(text, options).filter({ visible: true });
  const getButton = name => page.getByRole('button', { name, exact: true });
  const pressButton = name => getButton(name).click();
  const getTabBar = () => page.getByRole('tablist', { name: 'Main' });

  /** Runs `callback(services, argument)` in the page, on the member's services. */
  async function evaluateWithServices(callback, argument) {
    const services = await page.evaluateHandle(() =>
      window.devControls.getServices(),
    );
    return services.evaluate(callback, argument);
  }

  /** Opens the app with whatever it has stored; a new profile shows onboarding. */
  async function launchApp() {
    await page.addInitScript(state => {
      if (window === window.top && !localStorage['haulbook.dev.clock']) {
        localStorage['haulbook.dev.clock'] = JSON.stringify(state);
      }
    }, clock.store.getState());
    await page.goto(url);
  }

  /** Opens Home past onboarding, with `receipts` stored and the Plus `status` set. */
  async function openHome({ receipts = [], status } = {}) {
    await launchApp();
    if (receipts.length > 0) {
      await evaluateWithServices(
        (services, rows) =>
          services.archive.appendReceipts(rows).then(() => {}),
        receipts,
      );
    }
    if (status) {
      await setStatus(status);
    }
    await evaluateWithServices(services =>
      services.settings.setSetting('hasCompletedOnboarding', true),
    );
    await getTabBar().waitFor();
  }

  function setStatus(status) {
    return page.evaluate(value => window.devControls.setStatus(value), status);
  }

  /** Answers the file picker that pressing `buttonName` opens. */
  async function pickFiles(buttonName, files) {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(buttonName);
    await (await chooser).setFiles(files);
  }

  async function scrollToEnd() {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, 100_000);
  }

  return {
    launchApp,
    openHome,
    getByText,
    getButton,
    pressButton,
    pressText: text => getByText(text).first().click(),
    scrollToEnd,
    pickFiles,
    evaluateWithServices,
    setStatus,
    openTab: name => getTabBar().getByRole('tab', { name }).click(),
    /** Selects an underline tab or a chip. */
    selectOption: name =>
      page.getByRole('tab', { name, exact: true }).first().click(),
    setTime: time =>
      page.evaluate(value => window.devControls.setTime(value), time),
    setOnline: isOnline =>
      page.evaluate(
        value => window.devControls.device.connectivity.setOnline(value),
        isOnline,
      ),
  };
}
