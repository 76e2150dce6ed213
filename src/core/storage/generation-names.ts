/** A file named `<series>.<number>.<suffix>`, such as `safe.12.kdbx`. */
export interface NumberedFile {
  series: string;
  number: number;
  suffix: string;
}

const NUMBERED_NAME = /^([^.]+)\.([1-9]\d{0,14})\.([^.]+)$/;
const ASIDE_SERIES = /^aside-(\d+)$/;

export function fileName({ series, number, suffix }: NumberedFile): string {
  return `${series}.${number}.${suffix}`;
}

/** Newest first. Files with other names are not ours, and are left alone. */
export function numberedFiles(names: string[]): NumberedFile[] {
  return names
    .flatMap((name) => {
      const [, series, number, suffix] = NUMBERED_NAME.exec(name) ?? [];
      return series && suffix ? [{ series, number: Number(number), suffix }] : [];
    })
    .sort((a, b) => b.number - a.number);
}

export function asideSeries(setAsideAt: number): string {
  return `aside-${setAsideAt}`;
}

/** When each series was set aside, latest first. */
export function asideTimes(files: NumberedFile[]): number[] {
  const times = files.flatMap(({ series }) => ASIDE_SERIES.exec(series)?.[1] ?? []).map(Number);
  return [...new Set(times)].sort((a, b) => b - a);
}
