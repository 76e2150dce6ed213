import { type Concern, CONCERNS, type Device } from '../fleet/devices';
import { CONCERN_LABELS, systemLabel, wifiLabel } from '../fleet/labels';
import type { OsRelease } from '../os-feed';
import { counted } from '../text';
import { ago, timestamp } from '../time';
import { barChart, tally, type Tone, toneStyle } from './bar-chart';
import { html, type Markup } from './html';
import { page } from './page';

const CONCERN_TONES: Record<Concern, Tone> = {
  suspiciousWifi: 'danger',
  withoutPasscode: 'danger',
  outdated: 'caution',
  silent: 'info',
};
const WIFI_TONES: Record<string, Tone> = { safe: 'good', suspicious: 'danger', failed: 'caution' };

export function fleetReport(devices: Device[], feed: OsRelease[], silentDays: number): string {
  const phones = devices.filter(({ status }) => status === 'enrolled');
  const troubled = phones.filter(({ concerns }) => concerns.length > 0);
  const healthy = phones.filter((phone) => phone.lastReportAt && phone.concerns.length === 0);
  const invited = devices.filter(({ status }) => status === 'invited');
  const orgs = new Set(devices.map(({ org }) => org));
  const latest = feed.map(({ platform, latest }) => systemLabel({ platform, osVersion: latest }));

  const details = html`${charts(phones)} ${attention(troubled)}
    <p class="muted small">
      Each phone counts with its last report. Outdated: behind
      ${latest.join(' or ') || 'the latest version that the phone knows of'}. Silent: no report for
      ${counted(silentDays, 'day')}.
    </p>`;
  const nothingYet = html`<section class="card">
    <h2>No phone is enrolled</h2>
    <p class="muted">Make codes with “admin enroll”, and have people scan them with Merlon.</p>
  </section>`;

  return page({
    title: 'Fleet report',
    subtitle: [...orgs, timestamp(new Date())].join(' · '),
    styleSheet: 'fleet-report',
    content: html`<div class="figures">
        ${figure('Enrolled', phones, 'info')} ${figure('No concerns', healthy, 'good')}
        ${figure('Need attention', troubled, 'caution')} ${figure('Unused codes', invited, 'muted')}
      </div>
      ${phones.length > 0 ? details : nothingYet}`,
  });
}

function figure(label: string, { length }: Device[], tone: Tone): Markup {
  return html`<p class="card muted" style="${toneStyle(length > 0 ? tone : 'muted')}">
    <strong>${length.toLocaleString('en')}</strong> ${label}
  </p>`;
}

function charts(phones: Device[]): Markup {
  const concerns = CONCERNS.map((concern) => ({
    label: CONCERN_LABELS[concern],
    tone: CONCERN_TONES[concern],
    count: phones.filter((phone) => phone.concerns.includes(concern)).length,
  }));
  const wifi = tally(
    phones.map((phone) => ({
      label: wifiLabel(phone),
      tone: WIFI_TONES[phone.wifiResult ?? ''] ?? 'muted',
    })),
  );
  const systems = tally(
    phones.map((phone) =>
      phone.concerns.includes('outdated')
        ? { label: `${systemLabel(phone)}, outdated`, tone: 'caution' }
        : { label: systemLabel(phone), tone: 'info' },
    ),
  );
  const apps = tally(
    phones.map((phone) => ({ label: phone.appVersion ?? 'Unknown', tone: 'info' })),
  );

  const total = phones.length;
  return html`<div class="charts">
    ${barChart('Concerns', total, concerns)} ${barChart('Last Wi-Fi check', total, wifi)}
    ${barChart('Systems', total, systems)} ${barChart('Merlon versions', total, apps)}
  </div>`;
}

function attention(troubled: Device[]): Markup {
  const mostUrgentFirst = CONCERNS.flatMap((concern) =>
    troubled.filter(({ concerns }) => concerns[0] === concern),
  );
  const table = html`<table>
    <thead>
      <tr>
        ${['Id', 'Name', 'Concerns', 'System', 'Last report'].map((title) => html`<th>${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${mostUrgentFirst.map(attentionRow)}
    </tbody>
  </table>`;
  return html`<section class="card scrolls" tabindex="0" aria-labelledby="attention">
    <h2 id="attention">Phones that need attention</h2>
    ${troubled.length > 0 ? table : html`<p class="muted">None.</p>`}
  </section>`;
}

function attentionRow(phone: Device): Markup {
  return html`<tr>
    <td class="muted one-line">${phone.id}</td>
    <td>
      <strong>${phone.name ?? phone.email ?? 'Unnamed'}</strong>
      <div class="muted small">${phone.name && phone.email}</div>
    </td>
    <td>${phone.concerns.map(badge)}</td>
    <td>${systemLabel(phone)}</td>
    <td class="one-line">${ago(phone.lastReportAt)}</td>
  </tr>`;
}

function badge(concern: Concern): Markup {
  const style = toneStyle(CONCERN_TONES[concern]);
  return html`<span class="badge" style="${style}">${CONCERN_LABELS[concern]}</span>`;
}
