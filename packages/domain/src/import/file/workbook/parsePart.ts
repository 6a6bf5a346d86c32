import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { forEachInSlices } from '../../../timeSlicing';
import type { Part } from './unpackWorkbook';

/** A character that XML cannot hold, as in "_x000D_". */
const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/gi;

/** The values are not decoded. */
export type Attributes = Partial<Record<string, string>>;

/** Tag names have no namespace prefix. */
interface PartListeners {
  onOpenTag?: (tagName: string, getAttributes: () => Attributes) => void;
  /** Receives the text of `<v>` and `<t>` elements, except phonetic guides. */
  onValueText?: (text: string) => void;
  onCloseTag?: (tagName: string) => void;
}

export function decodeText(xmlText: string): string {
  return decodeXML(xmlText).replace(ESCAPED_CHARACTER, (_escape, hexadecimalCode: string) =>
    String.fromCharCode(parseInt(hexadecimalCode, 16)),
  );
}

export function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Parses `part` in time slices. An absent part has no elements; malformed XML throws. */
export async function parsePart(part: Part | undefined, listeners: PartListeners): Promise<void> {
  if (part === undefined) return;
  let isInValue = false;
  let isInPhoneticGuide = false;

  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => {
    const tagName = removeNamespacePrefix(name);
    if (tagName === 'rPh') isInPhoneticGuide = true;
    isInValue = (tagName === 'v' || tagName === 't') && !isInPhoneticGuide;
    listeners.onOpenTag?.(tagName, getAttributes);
  });
  parser.on('text', (text) => isInValue && listeners.onValueText?.(decodeText(text)));
  parser.on('cdata', (text) => isInValue && listeners.onValueText?.(text));
  parser.on('closeTag', (name) => {
    const tagName = removeNamespacePrefix(name);
    if (tagName === 'rPh') isInPhoneticGuide = false;
    isInValue = false;
    listeners.onCloseTag?.(tagName);
  });

  const decoder = new TextDecoder();
  await forEachInSlices(part, (chunk) => parser.write(decoder.decode(chunk, { stream: true })));
  parser.end();
}
