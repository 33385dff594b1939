/** Leaflet treats a string as HTML, so every name reaches it as an element whose text was set here. */
export function element(className: string, ...children: (string | HTMLElement)[]): HTMLElement {
  const div = document.createElement('div');
  div.className = className;
  div.append(...children);
  return div;
}
