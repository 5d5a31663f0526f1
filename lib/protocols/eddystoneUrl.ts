const SCHEMES = ['http://www.', 'https://www.', 'http://', 'https://'];
const DOMAINS = ['.com', '.org', '.edu', '.net', '.info', '.biz', '.gov'];
/** A byte below the length of this list stands for the text at that index. */
const EXPANSIONS = [...DOMAINS.map((domain) => `${domain}/`), ...DOMAINS];
const MAX_BODY_BYTES = 17;
const FIRST_PRINTABLE = 0x21;
const LAST_PRINTABLE = 0x7e;

/** Reads the scheme byte and what follows it. Null if a byte is reserved or the length is wrong. */
export function expandUrl(bytes: Uint8Array): string | null {
  const [schemeCode = -1, ...body] = bytes;
  let url = SCHEMES[schemeCode];
  if (url === undefined || body.length === 0 || body.length > MAX_BODY_BYTES) return null;
  for (const code of body) {
    const text = isPrintable(code) ? String.fromCharCode(code) : EXPANSIONS[code];
    if (text === undefined) return null;
    url += text;
  }
  return url;
}

/** Throws for a URL that no beacon could send. */
export function compressUrl(url: string): number[] {
  const scheme = SCHEMES.find((prefix) => url.startsWith(prefix) && url.length > prefix.length);
  if (scheme === undefined) throw new Error(`An Eddystone URL is an http:// or https:// address: ${url}`);

  const body: number[] = [];
  let offset = scheme.length;
  while (offset < url.length) {
    const expansion = EXPANSIONS.find((text) => url.startsWith(text, offset));
    const code = url.charCodeAt(offset);
    if (!isPrintable(code)) throw new Error(`An Eddystone URL holds only ASCII, without spaces: ${url}`);
    body.push(expansion === undefined ? code : EXPANSIONS.indexOf(expansion));
    offset += expansion?.length ?? 1;
  }
  if (body.length > MAX_BODY_BYTES) {
    throw new Error(`An Eddystone URL must fit in ${MAX_BODY_BYTES} bytes after its scheme: ${url}`);
  }
  return [SCHEMES.indexOf(scheme), ...body];
}

function isPrintable(code: number): boolean {
  return code >= FIRST_PRINTABLE && code <= LAST_PRINTABLE;
}
