import { CONTROLS, SPACE } from './text';

const GAP = `${SPACE}*`;
const PLAIN = String.raw`[^<>&${CONTROLS}\x80-\xFF]*`;
const TAIL = String.raw`[\x80-\xBF]`;
/** The bytes of one character of UTF-8 beyond ASCII, other than U+FFFE and U+FFFF. */
const WIDE = [
  String.raw`[\xC2-\xDF]${TAIL}`,
  String.raw`(?!\xE0[\x80-\x9F]|\xED[\xA0-\xBF]|\xEF\xBF[\xBE\xBF])[\xE0-\xEF]${TAIL}${TAIL}`,
  String.raw`(?!\xF0[\x80-\x8F]|\xF4[\x90-\xBF])[\xF0-\xF4]${TAIL}${TAIL}${TAIL}`,
].join('|');
/** Only numbers that are certain to be allowed. The parser judges the others. */
const CODE = String.raw`x[9AD]|9|1[03]|3[2-9]|[4-9]\d|[1-9]\d{2,3}|[1-4]\d{4,5}`;
const TEXT = `${PLAIN}(?:(?:&(?:amp|lt|gt|quot|apos|#(?:${CODE}));|${WIDE})${PLAIN})*`;
const TOKEN = '[+-;=A-z]*';
const BASE64 = '[A-Za-z0-9+/]*={0,2}';

// Each of these matches an element from just after its "<".
const ending = (name: string, content: string): string => `(?:>${content}</${name}>| ?/>)`;
const leaf = (name: string, content = TOKEN): string => name + ending(name, content);
const anyOf = (...elements: string[]): string => `${GAP}(?:<(?:${elements.join('|')})${GAP})*`;
const branch = (name: string, ...elements: string[]): string => leaf(name, anyOf(...elements));
const pair = (name: string, value: string): string =>
  `${name}>${GAP}<Key>${TEXT}</Key>${GAP}<Value(?:${value})${GAP}</${name}>`;

const VERSION = anyOf(
  pair(
    'String',
    `(?: Protected="False")?${ending('Value', TEXT)}| Protected="True"${ending('Value', BASE64)}`,
  ),
  leaf('UUID'),
  leaf('IconID'),
  ...['ForegroundColor', 'BackgroundColor', 'OverrideURL', 'Tags'].map((name) => leaf(name, TEXT)),
  branch(
    'Times',
    leaf('LastModificationTime'),
    leaf('CreationTime'),
    leaf('LastAccessTime'),
    leaf('ExpiryTime'),
    leaf('Expires'),
    leaf('UsageCount'),
    leaf('LocationChanged'),
  ),
  branch(
    'AutoType',
    leaf('Enabled'),
    leaf('DataTransferObfuscation'),
    leaf('DefaultSequence', TEXT),
    branch('Association', leaf('Window', TEXT), leaf('KeystrokeSequence', TEXT)),
  ),
  pair('Binary', ' Ref="[0-9]+" ?/>'),
  ...['CustomIconUUID', 'QualityCheck', 'PreviousParentGroup'].map((name) => leaf(name)),
  branch('CustomData', pair('Item', ending('Value', TEXT))),
);
const USUAL_ENTRY = new RegExp(
  `<Entry>${VERSION}(?:<${branch('History', leaf('Entry', VERSION))}${VERSION})?</Entry>${GAP}`,
  'y',
);

/**
 * The entry at `position` with the space after it, if it is laid out as KeePass and its ports write
 * entries. A match proves it well formed, and leaves each name in it a single meaning.
 */
export function usualEntryAt(latin1: string, position: number): string | null {
  USUAL_ENTRY.lastIndex = position;
  return USUAL_ENTRY.test(latin1) ? latin1.slice(position, USUAL_ENTRY.lastIndex) : null;
}
