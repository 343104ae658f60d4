/** Returns the unsigned 32-bit FNV-1a hash of `text`, continuing from `initialHash`. */
export function hashText(text: string, initialHash = 0x811c9dc5): number {
  let hash = initialHash;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
