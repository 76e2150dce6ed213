export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export const section = (title: string, ...children: Node[]): HTMLElement =>
  element('fieldset', {}, element('legend', {}, title), ...children);

export const labelled = (label: string, control: Node): HTMLElement =>
  element('label', {}, label, control);

export const button = (label: string, onclick: () => void): HTMLElement =>
  element('button', { onclick }, label);

/** Maps each value to its label. */
export function select(options: Record<string, string>): HTMLSelectElement {
  const entries = Object.entries(options);
  return element('select', {}, ...entries.map(([value, label]) => new Option(label, value)));
}
