import type { FakeState, FakeUser } from '../state';

const STYLES = `
  :root { color-scheme: light dark; --muted: light-dark(#566268, #9ca6ab); --accent: light-dark(#0b7062, #2cc7a7); }
  body { font: 15px/1.4 system-ui, sans-serif; background: light-dark(#f5f7f8, #0e1011); margin: 0; }
  main { max-width: 380px; margin: 0 auto; padding: 48px 16px; }
  h1 { font-size: 26px; margin: 4px 0; }
  p, span { color: var(--muted); }
  .label { color: var(--accent); font-size: 12px; font-weight: 700; letter-spacing: 1px; }
  button { display: block; width: 100%; margin-top: 10px; padding: 13px 16px; font: inherit; text-align: left; cursor: pointer;
    background: light-dark(#fff, #17191b); border: 1px solid light-dark(#dfe4e7, #2a2e31); border-radius: 14px; }
  button:hover { border-color: var(--accent); }
  button span { display: block; font-size: 13px; }
  .deny { margin-top: 20px; background: none; font-weight: 600; text-align: center; }`;

function renderUserButton(state: FakeState, user: FakeUser): string {
  const accountNames = state.accounts
    .filter(({ id }) => user.accountIds.includes(id))
    .map(({ name }) => name);
  return `<button name="email" value="${user.email}"><strong>${accountNames.join(' and ')}</strong> <span>${user.email}</span></button>`;
}

/** Renders fixture values only. The form posts to the page's own address, which carries the request's parameters. */
export function renderConsentPage(state: FakeState): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Authorize Zonelight</title>
  <style>${STYLES}</style>
  <main>
    <div class="label">FAKE CLOUDFLARE</div>
    <h1>Authorize Zonelight</h1>
    <p>Choose the test account that Zonelight may manage.</p>
    <form method="post">
      ${state.users.map(user => renderUserButton(state, user)).join('')}
      <button class="deny">Deny</button>
    </form>
  </main>
</html>`;
}
