import type { RecognizedLine } from '@/services/textRecognition/RecognizedLine';

const LINE_HEIGHT = 20;

interface LineBox {
  left: number;
  top: number;
  width: number;
  /** Pixels downward per pixel to the right. */
  slope?: number;
}

/** Returns a line that is 20 pixels high. */
export function createRecognizedLine(
  text: string,
  { left, top, width, slope = 0 }: LineBox,
): RecognizedLine {
  const right = left + width;
  const rightTop = top + slope * width;
  return {
    text,
    topLeft: { x: left, y: top },
    topRight: { x: right, y: rightTop },
    bottomRight: { x: right, y: rightTop + LINE_HEIGHT },
    bottomLeft: { x: left, y: top + LINE_HEIGHT },
  };
}
