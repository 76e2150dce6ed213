import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { type EnrollmentCode, enrollmentCodeSchema } from '@merlon/protocol/managed';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type CodeProblem = 'invalid' | 'insecure';

/** The server comes back in canonical ASCII, so that the user agrees to the host that is called. */
export function readEnrollmentCode(
  text: string,
  { allowLoopbackHttp }: { allowLoopbackHttp: boolean },
): EnrollmentCode | CodeProblem {
  let code: EnrollmentCode;
  try {
    code = enrollmentCodeSchema.parse(JSON.parse(text.trim()));
  } catch {
    return 'invalid';
  }
  const url = canonicalUrl(code.server);
  if (!url || url.hadCredentials || /[?#]/.test(url.href)) return 'invalid';
  const isLocal = allowLoopbackHttp && LOOPBACK_HOSTS.includes(url.host);
  if (!url.href.startsWith('https:') && !isLocal) return 'insecure';
  return { ...code, server: url.href.replace(/\/$/, '') };
}
