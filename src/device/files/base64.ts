// Hermes implements both natively, but React Native's types omit them.
declare function btoa(binaryString: string): string;
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

const NON_ASCII_SEQUENCE = /[\u0080-\uffff]+/g;

/** Returns one character per UTF-8 byte of `text`. */
function encodeBinaryString(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

/** Encodes `text` as UTF-8, then as Base64, without a JavaScript loop over its ASCII. */
export function encodeBase64(text: string): string {
  return btoa(text.replace(NON_ASCII_SEQUENCE, encodeBinaryString));
}
