import { encodeQR } from 'qr';

import type { EnrollmentTerms, IssuedCode } from '../fleet/enrollments';
import { counted } from '../text';
import { timestamp } from '../time';
import { html, Markup } from './html';
import { mark, page } from './page';

export function enrollmentSheet({ org }: EnrollmentTerms, issued: IssuedCode[]): string {
  return page({
    title: 'Enrollment codes',
    subtitle: `${org} · ${counted(issued.length, 'code')} · Print, cut, and give each person their own.`,
    styleSheet: 'enrollment-sheet',
    content: html`${issued.map(slip)}`,
  });
}

/** Each slip is handed out alone, so each carries the instructions. */
function slip({ id, name, email, expiresAt, code }: IssuedCode): Markup {
  const picture = new Markup(encodeQR(JSON.stringify(code), 'svg', { border: 4 }));
  return html`<article class="card">
    <figure aria-label="Enrollment QR code">${picture}</figure>
    <div>
      <p class="brand">${mark} ${code.org}</p>
      <h2>${name ?? email ?? 'Enroll your phone'}</h2>
      <p class="muted">${name && email}</p>
      <ol>
        <li>Open Merlon and scan this code.</li>
        <li>Check that the server is <strong>${new URL(code.server).host}</strong>.</li>
        <li>Read what will be reported, and agree.</li>
      </ol>
      <p class="muted small">Device ${id} · For one phone, until ${timestamp(expiresAt)}</p>
    </div>
  </article>`;
}
