export type Point = [x: number, y: number];
export type Colour = [red: number, green: number, blue: number];

export const WIDTH = 640;
export const HEIGHT = 360;

/** A frame of raw RGB. */
export function paint(colourAt: (x: number, y: number) => Colour): Buffer {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let y = 0; y < HEIGHT; y++) for (let x = 0; x < WIDTH; x++) frame.set(colourAt(x, y), (y * WIDTH + x) * 3);
  return frame;
}

function blend(frame: Buffer, offset: number, colour: Colour, cover: number): void {
  for (const [channel, value] of colour.entries())
    frame[offset + channel] = value * cover + frame.readUInt8(offset + channel) * (1 - cover);
}

/** A line with round ends and a soft edge, hollow within `hole`. From a point to itself it is a disc or a ring. */
export function stroke(
  frame: Buffer,
  [ax, ay]: Point,
  [bx, by]: Point,
  radius: number,
  colour: Colour,
  hole = -1,
): void {
  const reach = (a: number, b: number, size: number): Point => [
    Math.max(0, Math.floor(Math.min(a, b) - radius)),
    Math.min(size - 1, Math.ceil(Math.max(a, b) + radius)),
  ];
  const [[left, right], [top, bottom]] = [reach(ax, bx, WIDTH), reach(ay, by, HEIGHT)];
  const [dx, dy] = [bx - ax, by - ay];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const along = Math.min(1, Math.max(0, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1)));
      const distance = Math.sqrt((x - ax - along * dx) ** 2 + (y - ay - along * dy) ** 2);
      const cover = Math.min(1, radius + 0.5 - distance, distance - hole);
      if (cover > 0) blend(frame, (y * WIDTH + x) * 3, colour, cover);
    }
  }
}
