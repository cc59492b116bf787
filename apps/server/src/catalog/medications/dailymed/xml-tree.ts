import { SaxesParser } from 'saxes';

export type XmlElement = {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
};

/**
 * Returns the root element, and throws if `xml` is not well-formed. saxes reads no DTD, so a custom
 * entity is an error and is never expanded.
 */
export function parseXml(xml: string): XmlElement | undefined {
  const document: XmlElement = { name: '', attributes: {}, children: [] };
  const openElements = [document];
  const appendChild = (child: XmlElement | string): void => void openElements.at(-1)?.children.push(child);

  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [] };
    appendChild(element);
    openElements.push(element);
  });
  parser.on('closetag', () => openElements.pop());
  parser.on('text', appendChild);
  parser.on('cdata', appendChild);
  parser.write(xml).close();
  return document.children.find(isElement);
}

/** Follows `path` down from `element`. Steps are separated by "/", and a step's alternatives by "|". */
export function findElements(element: XmlElement, path: string): XmlElement[] {
  return path.split('/').reduce(
    (parents, step) => {
      const names = step.split('|');
      return parents.flatMap(({ children }) =>
        children.filter(isElement).filter(({ name }) => names.includes(name)),
      );
    },
    [element],
  );
}

/** Follows `path` repeatedly, and returns the elements of every depth. */
export function findNestedElements(element: XmlElement, path: string): XmlElement[] {
  return findElements(element, path).flatMap((child) => [child, ...findNestedElements(child, path)]);
}

export function findAttribute(element: XmlElement, path: string, attributeName: string): string | undefined {
  return findElements(element, path)[0]?.attributes[attributeName]?.trim();
}

/** Returns all text inside `element`, with a space where a child element starts or ends. */
export function getText(element: XmlElement): string {
  return element.children
    .map((child) => (isElement(child) ? getText(child) : child))
    .join(' ')
    .replaceAll(/\s+/g, ' ')
    .trim();
}

function isElement(child: XmlElement | string): child is XmlElement {
  return typeof child !== 'string';
}
