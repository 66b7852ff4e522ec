export const CONTOUR_VIEW_WIDTH = 390;
export const CONTOUR_VIEW_HEIGHT = 260;

const RING_COUNT = 12;
const POINTS_PER_RING = 48;
const SUMMIT_RADIUS = 24;
const RING_SPACING = 19;
const HORIZONTAL_STRETCH = 1.25;

/** Sine waves that distort each ring. `drift` shifts a wave's phase from one ring to the next. */
const HARMONICS = [
  { frequency: 2, amplitude: 0.1, drift: 0.1 },
  { frequency: 3, amplitude: 0.11, drift: -0.16 },
  { frequency: 5, amplitude: 0.055, drift: 0.22 },
  { frequency: 8, amplitude: 0.018, drift: -0.3 },
];

interface Point {
  x: number;
  y: number;
}

/** Hashes `text` to a number in [0, 1) with FNV-1a. */
function hashToFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) / 2 ** 32;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Draws a smooth closed curve through the midpoints of a polygon's edges. */
function createRingPath(getVertex: (index: number) => Point): string {
  let vertex = getVertex(0);
  let path = '';
  for (let index = 1; index <= POINTS_PER_RING + 1; index += 1) {
    const next = getVertex(index);
    const midpoint = formatPoint({ x: (vertex.x + next.x) / 2, y: (vertex.y + next.y) / 2 });
    path += index === 1 ? `M${midpoint}` : `Q${formatPoint(vertex)} ${midpoint}`;
    vertex = next;
  }
  return `${path}Z`;
}

/** Returns SVG path data for the contour lines of one hill. Equal seeds give equal hills. */
export function createContourPath(seed: string): string {
  const summit = {
    x: CONTOUR_VIEW_WIDTH * (0.66 + 0.28 * hashToFraction(`x${seed}`)),
    y: CONTOUR_VIEW_HEIGHT * (0.08 + 0.24 * hashToFraction(`y${seed}`)),
  };
  const waves = HARMONICS.map((harmonic) => ({
    ...harmonic,
    phase: 2 * Math.PI * hashToFraction(`${harmonic.frequency}${seed}`),
  }));

  return Array.from({ length: RING_COUNT }, (_, ringIndex) =>
    createRingPath((vertexIndex) => {
      const angle = (2 * Math.PI * vertexIndex) / POINTS_PER_RING;
      const distortion = waves.reduce(
        (sum, { frequency, amplitude, drift, phase }) =>
          sum + amplitude * Math.sin(frequency * angle + phase + drift * ringIndex),
        1,
      );
      const distance = (SUMMIT_RADIUS + RING_SPACING * ringIndex) * distortion;
      return {
        x: summit.x + HORIZONTAL_STRETCH * distance * Math.cos(angle),
        y: summit.y + distance * Math.sin(angle),
      };
    }),
  ).join('');
}
