import type { Point, RecognizedLine } from './RecognizedLine';

/** A line in a coordinate system where the label's text runs from left to right. */
export interface DeskewedLine {
  text: string;
  /** The midpoint of the left edge. */
  start: Point;
  /** The midpoint of the right edge. */
  end: Point;
  height: number;
}

/** Rotates the coordinates of `lines` so that their dominant direction is horizontal. */
export function deskewLines(lines: RecognizedLine[]): DeskewedLine[] {
  const angle = -getDominantAngle(lines);
  return lines.map(({ text, topLeft, topRight, bottomRight, bottomLeft }) => ({
    text,
    start: rotatePoint(getMidpoint(topLeft, bottomLeft), angle),
    end: rotatePoint(getMidpoint(topRight, bottomRight), angle),
    height: getDistance(topLeft, bottomLeft),
  }));
}

/**
 * Returns the angle, in radians, along which the most text runs. A mean would be skewed by a batch
 * code that is printed sideways.
 */
function getDominantAngle(lines: RecognizedLine[]): number {
  const directions = lines.map(({ topLeft, topRight }) => ({
    x: topRight.x - topLeft.x,
    y: topRight.y - topLeft.y,
  }));
  const meanDirection = sumVectors(directions);
  const { x, y } = sumVectors(
    directions.filter((direction) => isWithin45Degrees(direction, meanDirection)),
  );
  return Math.atan2(y, x);
}

function isWithin45Degrees(a: Point, b: Point): boolean {
  const dotProduct = a.x * b.x + a.y * b.y;
  const crossProduct = a.x * b.y - a.y * b.x;
  return dotProduct >= Math.abs(crossProduct);
}

function sumVectors(vectors: Point[]): Point {
  return vectors.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}
