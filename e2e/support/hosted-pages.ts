const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openPopup(page, name) {
  const opened = page.waitForEvent('popup');
  await button(page, name).click();
  return opened;
}

export const openSignIn = (page) => openPopup(page, 'Sign in');

/** From Welcome, through the server's own page, with the code that the stand-in shows there. */
export async function signIn(page, email) {
  const popup = await openSignIn(page);
  await popup.getByLabel('Email address').fill(email);
  await button(popup, 'Send code').click();
  await popup.getByLabel('Code').fill(await popup.locator('#sandbox-code').innerText());
  await button(popup, 'Sign in').click();
}

/** Presses "Add a card", and then `choice` on the sandbox's card page. */
export async function addCard(page, choice = 'Save working card') {
  await button(page, 'Add a card').and(page.locator('[aria-busy=false]')).waitFor();
  const popup = await openPopup(page, 'Add a card');
  await Promise.all([popup.waitForEvent('close'), popup.getByText(choice).click()]);
}
