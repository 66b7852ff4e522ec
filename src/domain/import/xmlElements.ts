import { Parser } from 'htmlparser2';

import type { Task } from '../task';
import { ImportError } from './ImportError';

const CHUNK_LENGTH = 16 * 1024;
const LINE_BREAK_TAGS = new Set(['br', 'p', 'div', 'li', 'tr']);

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Called for each closed element. Returns true when it has consumed the element. */
type ElementVisitor = (element: XmlElement, ancestors: readonly XmlElement[]) => boolean;

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

/** Streams `text`, dropping consumed elements, so that memory holds one record at a time. */
export function* visitXmlElements(
  fileName: string,
  text: string,
  visitElement: ElementVisitor,
): Task<void> {
  const stack: XmlElement[] = [];
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        stack.push({ name: name.slice(name.indexOf(':') + 1), attributes, text: '', children: [] });
      },
      ontext(chunk) {
        const element = stack.at(-1);
        if (element) element.text += chunk;
      },
      onclosetag(_name, isImplied) {
        // The parser closes unbalanced elements itself. Only `<name/>` may end that way.
        if (isImplied && text[parser.endIndex - 1] !== '/')
          throw new ImportError('damaged', fileName);
        const element = stack.pop();
        if (element && !visitElement(element, stack)) stack.at(-1)?.children.push(element);
      },
    },
    { xmlMode: true },
  );

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    yield start / text.length;
  }
  if (stack.length > 0 || !text.trimEnd().endsWith('>')) throw new ImportError('damaged', fileName);
}

export function convertHtmlToText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  let text = '';
  new Parser({
    ontext(chunk) {
      text += chunk;
    },
    onclosetag(name) {
      if (LINE_BREAK_TAGS.has(name)) text += '\n';
      if (name === 'td') text += ' ';
    },
  }).end(html);
  return text;
}
