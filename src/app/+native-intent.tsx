import { OAUTH_RETURN_URL } from '@/navigation/deepLinks';

/** Android hands the OAuth return address to the router as well as to the pending sign-in. Null keeps the current route. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(OAUTH_RETURN_URL)) return path;
  return initial ? '/' : null;
}
