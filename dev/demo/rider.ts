import { runFfmpeg } from "../harness/clips";
import { temporaryPath } from "../harness/temporary";
import { type Colour, HEIGHT, type Point, paint, stroke, WIDTH } from "./canvas";

export interface Ride {
  shirt: Colour;
  /** From 0, a low and wobbly try, to 1. */
  skill: number;
  onBike?: boolean;
}

const FPS = 30;
const SECONDS = 4;
const SPEED = WIDTH / SECONDS;
const GROUND = 270;
const RAMP = { foot: 168, lip: 288, height: 46 };
const LANDING = 416;
const EDGE_MARGIN = 64;

const INK: Colour = [28, 32, 38];
const JEANS: Colour = [44, 62, 104];
const SKIN: Colour = [190, 134, 96];
const WHITE: Colour = [246, 246, 240];

function surfaceAt(x: number): number {
  const up = (x - RAMP.foot) / (RAMP.lip - RAMP.foot);
  return GROUND - (up > 0 && up <= 1 ? RAMP.height * up ** 1.6 : 0);
}

function sceneryAt(x: number, y: number): Colour {
  if (y < GROUND && y >= surfaceAt(x)) return x % 24 < 2 ? [150, 104, 58] : [196, 146, 88];
  if (y >= 250) return [186 - (y - 250) / 3, 188 - (y - 250) / 3, 190 - (y - 250) / 3];
  if (y >= 214 + 7 * Math.sin(x / 19) + 4 * Math.sin(x / 7)) return [70, 122, 78];
  if (y >= 176 + 30 * Math.sin(Math.floor(x / 46) * 2.3)) return [168, 192, 212];
  return [104 + y * 0.55, 172 + y * 0.27, 232 + y * 0.05];
}

function drawPark(): Buffer {
  const park = paint(sceneryAt);
  for (let x = RAMP.foot; x < RAMP.lip; x += 4) stroke(park, [x, surfaceAt(x)], [x + 4, surfaceAt(x + 4)], 1.5, INK);
  for (const x of [70, 470]) {
    stroke(park, [x, 60 + x / 30], [x + 80, 60 + x / 30], 12, WHITE);
    stroke(park, [x + 26, 48 + x / 30], [x + 48, 48 + x / 30], 16, WHITE);
  }
  stroke(park, [470, 304], [610, 304], 3, [250, 204, 21]);
  for (const x of [486, 594]) stroke(park, [x, 308], [x, 332], 2.5, INK);
  return park;
}

/** Moves at `SPEED`, easing from and to rest at `EDGE_MARGIN`, so that every frame contains the whole rider. */
function getRiderX(time: number): number {
  const linearX = time * SPEED;
  const getEasingOffset = (edgeDistance: number): number =>
    Math.max(0, 2 * EDGE_MARGIN - edgeDistance) ** 2 / (4 * EDGE_MARGIN);
  return linearX + getEasingOffset(linearX) - getEasingOffset(WIDTH - linearX);
}

function getPose(time: number, skill: number): { origin: Point; tilt: number; crouch: number; flail: number } {
  const x = getRiderX(time);
  const air = (x - RAMP.lip) / (LANDING - RAMP.lip);
  const around = (moment: number, spread: number): number => Math.exp(-(((time - moment) / spread) ** 2));
  const crouch = (0.3 + 0.7 * skill) * (around(1.45, 0.25) + around(2.2, 0.18)) + 0.8 * around(2.75, 0.15);
  const flail = around(2.2, 0.4) + (1 - skill) * around(2.8, 0.6) * Math.sin(time * 14);
  if (air <= 0 || air >= 1)
    return { origin: [x, surfaceAt(x)], tilt: Math.atan(surfaceAt(x) - surfaceAt(x - 1)), crouch, flail };
  const height = RAMP.height * (1 - air) + (70 + 150 * skill) * air * (1 - air);
  return { origin: [x, GROUND - height], tilt: -0.55 * (1 - air) ** (0.6 + 2 * skill), crouch, flail };
}

type Line = (radius: number, colour: Colour, points: [Point, ...Point[]], hole?: number) => void;

// biome-ignore format: one path a line
function drawBike(line: Line): void {
  for (const x of [-26, 26]) line(15, INK, [[x, 15]], 11);
  line(2, [220, 38, 38], [[-4, 16], [-26, 15], [-10, 32], [-4, 16], [19, 38], [-10, 32]]);
  line(2, INK, [[26, 15], [17, 58]]);
}

// biome-ignore format: one path a line
function drawRider(line: Line, { shirt, onBike }: Ride, crouch: number, flail: number): void {
  const foot = onBike ? 18 : 13;
  const hip: Point = [-5 - 5 * crouch, foot + 42 - 19 * crouch];
  const [x, y]: Point = [3 + 8 * crouch, hip[1] + 28 - 5 * crouch];
  const knee = foot + 22 - 5 * crouch;
  if (!onBike) line(3, SKIN, [[x, y], [x - 17, y - 9 + 13 * flail], [x - 30, y - 18 + 30 * flail]]);
  line(5, JEANS, [[-12, foot + 3], [-5 + 9 * crouch, knee], hip, [10 + 9 * crouch, knee + 2], [10, foot + 3]]);
  for (const toe of [-14, 8]) line(3, WHITE, [[toe, foot], [toe + 7, foot]]);
  line(8.5, shirt, [[hip[0], hip[1] + 4], [x, y]]);
  line(3, SKIN, onBike ? [[x, y], [x + 3, y - 17], [17, 58]] : [[x, y], [x + 16, y - 11 + 10 * flail], [x + 31, y - 14 + 18 * flail]]);
  line(9.5, INK, [[x + 2, y + 19]]);
  line(6.5, SKIN, [[x + 5, y + 14]]);
}

// biome-ignore format: one path a line
function drawBoard(line: Line): void {
  line(2, INK, [[-27, 12], [-20, 9], [20, 9], [27, 12]]);
  for (const x of [-15, 15]) line(3.5, WHITE, [[x, 4]]);
}

function* frames(ride: Ride): Generator<Buffer> {
  const park = drawPark();
  for (let index = 0; index < FPS * SECONDS; index++) {
    const frame = Buffer.from(park);
    const { origin, tilt, crouch, flail } = getPose(index / FPS, ride.skill);
    // Points are measured forwards and up from the wheels. The body stays more upright than what it rides.
    const place = ([ahead, up]: Point): Point => [
      origin[0] + ahead * Math.cos(tilt) + Math.min(up, 30) * Math.sin(tilt),
      origin[1] + ahead * Math.sin(tilt) - up,
    ];
    const line: Line = (radius, colour, points, hole) => {
      for (const [at, point] of points.entries())
        stroke(frame, place(points[at - 1] ?? point), place(point), radius, colour, hole);
    };
    (ride.onBike ? drawBike : drawBoard)(line);
    drawRider(line, ride, crouch, flail);
    yield frame;
  }
}

/** Draws a rider jumping off a ramp. Returns the clip's path. */
export async function filmRide(ride: Ride): Promise<string> {
  const path = temporaryPath(".mp4");
  const raw = ["-f", "rawvideo", "-pix_fmt", "rgb24", "-s", `${WIDTH}x${HEIGHT}`, "-r", String(FPS), "-i", "-"];
  await runFfmpeg([...raw, "-pix_fmt", "yuv420p", "-preset", "ultrafast", "-crf", "16", path], frames(ride));
  return path;
}
