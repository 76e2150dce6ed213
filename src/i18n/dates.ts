// Spelled out, because Hermes on Android may ignore dateStyle and timeStyle.
const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** In the phone's locale, whatever the language of the app. */
export function formatDate(time: number): string {
  return new Date(time).toLocaleDateString(undefined, DATE);
}

export function formatDateTime(time: number): string {
  return new Date(time).toLocaleString(undefined, { ...DATE, ...TIME });
}
