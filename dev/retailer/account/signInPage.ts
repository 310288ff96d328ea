import { TEST_LOGIN } from './settings';

const STYLES = `
  :root { color-scheme: light dark; --brand: #0b5c63; }
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.4 system-ui, sans-serif; }
  header { padding: 18px 24px; background: var(--brand); color: #fff; font-size: 20px; font-weight: 700; }
  main { max-width: 420px; margin: 0 auto; padding: 24px; }
  h1 { margin: 8px 0 4px; font-size: 28px; }
  p { margin: 0; }
  form { display: grid; gap: 16px; margin: 24px 0; }
  label { display: grid; gap: 6px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid #85858b; border-radius: 6px; font: inherit; }
  input { font-weight: 400; }
  button { background: none; font-weight: 600; cursor: pointer; }
  button[value='signIn'] { border-color: var(--brand); background: var(--brand); color: #fff; }
  [role='alert'] { padding: 12px; border-radius: 6px; background: #fdf0ee; color: #a52a1d; }
  .note { padding: 12px; border: 1px dashed #85858b; border-radius: 6px; font-size: 14px; }
`;

export function renderSignInPage({ hasError }: { hasError: boolean }): string {
  const errorMessage = hasError
    ? '<p role="alert">The email address or password is incorrect.</p>'
    : '';
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sign in | Sample Wholesale</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Sample Wholesale</header>
    <main>
      <h1>Sign in</h1>
      <p>Haulbook will be able to read your receipts.</p>
      <form method="post">
        ${errorMessage}
        <label>Email address <input name="email" type="email" required autofocus /></label>
        <label>Password <input name="password" type="password" required /></label>
        <button name="action" value="signIn">Sign in</button>
        <button name="action" value="cancel" formnovalidate>Cancel</button>
      </form>
      <p class="note">
        This retailer is fictional. Its test login is<br />
        <code>${TEST_LOGIN.email}</code><br />
        <code>${TEST_LOGIN.password}</code>
      </p>
    </main>
  </body>
</html>`;
}
