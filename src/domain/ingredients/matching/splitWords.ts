const NON_ASCII = /[^\n -~]/;
const ACCENT = /[\u0300-\u036f]/g;
/** NFKD would turn these marks into letters. */
const TRADEMARK = /[™℠]/g;

/** Returns the Latin words and the numbers of `text`, in lower case and without accents. */
export function splitWords(text: string): string[] {
  const plainText = NON_ASCII.test(text)
    ? text
        .replace(TRADEMARK, ' ')
        .replace(/α/g, ' alpha ')
        .replace(/β/g, ' beta ')
        .normalize('NFKD')
        .replace(ACCENT, '')
    : text;
  return plainText.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}
