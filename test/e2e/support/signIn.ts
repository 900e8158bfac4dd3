import { expect, type Page } from '@playwright/test';
import { COOKIE_SESSION_HEADER, type Session } from '@sternlight/domain';

/** Leaves the browser as the sign-in screen would, then opens `path`. For tests of other screens. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  path = '/',
) {
  const reply = await page.request.post('/auth/login', {
    headers: { [COOKIE_SESSION_HEADER.name]: COOKIE_SESSION_HEADER.value },
    data: { email, password },
  });
  await expect(reply).toBeOK();

  await page.goto('/health');
  await page.evaluate(
    ({ member }) =>
      localStorage.setItem(
        'sternlight.identity',
        JSON.stringify({ member, serverUrl: location.origin }),
      ),
    (await reply.json()) as Session,
  );
  await page.goto(path);
}
