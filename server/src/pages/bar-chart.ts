import { html, type Markup } from './html';

const MAX_BARS = 8;

export type Tone = 'good' | 'caution' | 'danger' | 'info' | 'muted';

export interface Bar {
  label: string;
  tone: Tone;
  count: number;
}

export function toneStyle(tone: Tone): string {
  return `--tone: var(--${tone}); --tone-soft: var(--${tone}-soft)`;
}

/** One bar for each label, longest first, with the rarest gathered into the last. */
export function tally(marks: Omit<Bar, 'count'>[]): Bar[] {
  const byLabel = new Map<string, Bar>();
  for (const mark of marks) {
    byLabel.set(mark.label, { ...mark, count: (byLabel.get(mark.label)?.count ?? 0) + 1 });
  }
  const bars = [...byLabel.values()].sort((a, b) => b.count - a.count);
  if (bars.length <= MAX_BARS) return bars;
  const count = bars.splice(MAX_BARS - 1).reduce((sum, bar) => sum + bar.count, 0);
  return [...bars, { label: 'Other', tone: 'muted', count }];
}

export function barChart(title: string, total: number, bars: Bar[]): Markup {
  const rows = bars.map(
    ({ label, tone, count }) =>
      html`<div class="bar" style="${toneStyle(tone)}">
        <span>${label}</span>
        <div class="track">
          ${count > 0 && html`<div style="width: max(4px, ${(100 * count) / total}%)"></div>`}
        </div>
        <strong>${count.toLocaleString('en')}</strong>
      </div>`,
  );
  return html`<section class="card">
    <h2>${title}</h2>
    ${rows}
  </section>`;
}
