/** In pixels of the upright image, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

/** A line as the native module returns it. The corners are named relative to the text. */
export interface RecognizedLine {
  text: string;
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}
