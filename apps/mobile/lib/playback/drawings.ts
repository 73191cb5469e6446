import { type Drawing, MAX_POINTS, type Point } from "@rollaway/contracts";
import { clamp, frameAt, type Timeline } from "./timeline";

export interface Size {
  width: number;
  height: number;
}

const SHOWN_FOR_MS = 2000;
const ARROWHEAD_ANGLE = Math.PI / 6;
const ARROWHEAD_STROKES = 5;

/** A drawing shows from the frame that it was made on, for 2 s of the clip's own time. */
export function isShownAt({ tMs }: Drawing, timeline: Timeline, positionMs: number): boolean {
  return positionMs < tMs + SHOWN_FOR_MS && frameAt(timeline, positionMs) >= frameAt(timeline, tMs);
}

/** The largest size of the picture that fits the box. */
export function fitPicture(picture: Size, box: Size): Size {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export function toPicture({ x, y }: Point, { width, height }: Size): Point {
  "worklet";
  const fraction = (value: number): number => Math.round(clamp(value, 0, 1) * 1e4) / 1e4;
  return { x: fraction(x / width), y: fraction(y / height) };
}

export function toScreen({ x, y }: Point, { width, height }: Size): Point {
  "worklet";
  return { x: x * width, y: y * height };
}

export function strokeWidthOn({ width, height }: Size): number {
  "worklet";
  return Math.max(3, Math.max(width, height) / 130);
}

function polyline(points: Point[]): string {
  "worklet";
  return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

/** The SVG path of a shape on a picture of this size. */
export function outlineOf({ shape, points }: Pick<Drawing, "shape" | "points">, size: Size): string {
  "worklet";
  const placed = points.map((point) => toScreen(point, size));
  const [from, to] = placed;
  if (!from || !to) return "M0 0";
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (shape === "circle") {
    const half = `a${length} ${length} 0 1 0`;
    return `M${from.x - length} ${from.y}${half} ${2 * length} 0${half} ${-2 * length} 0`;
  }
  if (shape !== "arrow") return polyline(placed);
  const back = Math.atan2(from.y - to.y, from.x - to.x);
  const barbLength = Math.min(length / 2, ARROWHEAD_STROKES * strokeWidthOn(size));
  const barb = (angle: number): Point => ({
    x: to.x + barbLength * Math.cos(back + angle),
    y: to.y + barbLength * Math.sin(back + angle),
  });
  return polyline(placed) + polyline([barb(ARROWHEAD_ANGLE), to, barb(-ARROWHEAD_ANGLE)]);
}

/** Evenly thins a long freehand stroke to what the API takes, keeping both ends. */
export function thinned(points: Point[]): Point[] {
  const stride = Math.ceil(points.length / (MAX_POINTS - 1));
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}
