type Attributes = Record<string, string | number>;

function withAttributes<Made extends Element>(made: Made, attributes: Attributes): Made {
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, String(value));
  return made;
}

/** Strings become text nodes. No markup is ever parsed, so no message can become any. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = withAttributes(document.createElement(tag), attributes);
  made.append(...children);
  return made;
}

export function button(attributes: Attributes, onPress: () => void, ...children: (Node | string)[]): HTMLButtonElement {
  const made = element('button', { type: 'button', ...attributes }, ...children);
  made.addEventListener('click', onPress);
  return made;
}

/** Leaves an unchanged text alone, since a screen reader would read it out again. */
export function setText(target: Element, text: string): void {
  if (target.textContent !== text) target.textContent = text;
}

/** Nodes that stay are not moved, so they keep their focus, selection and loaded image. */
export function setChildren(parent: Element, children: Element[]): void {
  const wanted = new Set(children);
  for (const child of [...parent.children]) if (!wanted.has(child)) child.remove();
  children.forEach((child, index) => {
    const present = parent.children[index] ?? null;
    if (present !== child) parent.insertBefore(child, present);
  });
}

const ICON_PATHS = {
  chat: 'M12 3.5c-5 0-9 3.5-9 8 0 2.1.9 4 2.4 5.4L4.5 21l4.3-1.9c1 .3 2.1.4 3.2.4 5 0 9-3.5 9-8s-4-8-9-8Z',
  close: 'M6 6l12 12M18 6 6 18',
  down: 'm6 9.5 6 6 6-6',
  image:
    'M6 4h12a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3Zm0 16 9.5-9 5.5 5M8.5 9a.5.5 0 1 0 .01 0',
  send: 'M12 19V5m-6 6 6-6 6 6',
};

export function icon(name: keyof typeof ICON_PATHS): SVGElement {
  const svgElement = (tag: string, attributes: Attributes): SVGElement =>
    withAttributes(document.createElementNS('http://www.w3.org/2000/svg', tag), attributes);
  const picture = svgElement('svg', { class: `icon-${name}`, viewBox: '0 0 24 24', 'aria-hidden': 'true' });
  picture.append(svgElement('path', { d: ICON_PATHS[name] }));
  return picture;
}
