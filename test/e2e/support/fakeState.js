export function getFakeState(page, fakeName) {
  return page.evaluate(
    name => window.devControls.device[name].store.getState(),
    fakeName,
  );
}

export function setFakeState(page, fakeName, state) {
  return page.evaluate(
    ([name, value]) => window.devControls.device[name].store.setState(value),
    [fakeName, state],
  );
}
