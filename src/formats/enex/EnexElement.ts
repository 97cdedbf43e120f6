export interface EnexElement {
  readonly name: string;
  text: string;
  readonly children: EnexElement[];
  hasSyntaxError: boolean;
}

export function findChildren(element: EnexElement, name: string): EnexElement[] {
  return element.children.filter((child) => child.name === name);
}

/** Returns the trimmed text at a path such as "note-attributes/source-url", or "" if it is absent. */
export function findText(element: EnexElement, path: string): string {
  let descendant: EnexElement | undefined = element;
  for (const name of path.split('/')) {
    descendant = descendant?.children.find((child) => child.name === name);
  }
  return descendant?.text.trim() ?? '';
}
