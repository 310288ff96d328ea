import { TEST_LOGIN } from '../../../dev/retailer/account/settings';

/** Presses the app's sign-in button and returns the retailer's popup. */
export async function openSignInPage(
  page,
  buttonName = 'Sign in with the retailer',
) {
  const popup = page.context().waitForEvent('page');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return popup;
}

export async function submitLogin(popup, { email, password } = TEST_LOGIN) {
  await popup.getByLabel('Email address').fill(email);
  await popup.getByLabel('Password').fill(password);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInThroughPage(page, buttonName) {
  await submitLogin(await openSignInPage(page, buttonName));
}
