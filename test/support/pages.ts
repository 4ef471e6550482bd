import axios from 'axios';

/** Submits a hosted page's form as a browser would, stopping at the redirect back to the app. */
function submit(page, fields) {
  return axios.post(page, fields, {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    maxRedirects: 0,
    validateStatus: (status) => status < 400,
    proxy: false,
  });
}

/** For `device.browse`: proves the address with the code that the page shows. */
export const signInAs = (email) => async (page) => {
  const { data } = await submit(page, { step: 'send', email });
  const [, code] = /id="sandbox-code">([^<]+)/.exec(data);
  return (await submit(page, { step: 'check', email, code })).headers.location;
};

/** For `device.browse`: saves `tok_visa` or `tok_declined` on the sandbox's card page. */
export const enterCard =
  (card = 'tok_visa') =>
  async (page) =>
    (await submit(page, { card })).headers.location;
