import type { Tier } from '@/shared/domain/rewards';

// A medal is drawn around the origin, 100 wide, with its ribbons hanging below.
export const WIDTH = 100;
export const HEIGHT = 116;
export const VIEW_BOX = `${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`;

export const RIBBONS = 'M-24 24 -35 58 -22 54 -14 65 -2 30ZM24 24 35 58 22 54 14 65 2 30Z';
export const RIBBON_STRIPES = 'M-13 27 -22 54M13 27 22 54';
export const GLOSS = 'M-30.5 5A31 31 0 0 1 24 -19.5Q-8 -18 -30.5 5Z';

/** The point that lies `turn` of a full circle clockwise from the top. */
function point(radius: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function around(count: number, draw: (turn: number, step: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index / count, 1 / count)).join('');
}

function scallops(count: number, radius: number, curve: number): string {
  const arcs = around(
    count,
    (turn, step) => `A${curve} ${curve} 0 0 1 ${point(radius, turn + step)}`,
  );
  return `M${point(radius, 0)}${arcs}Z`;
}

function star(count: number, outer: number, inner: number): string {
  const spikes = around(
    count,
    (turn, step) => `L${point(inner, turn + step / 2)}L${point(outer, turn + step)}`,
  );
  return `M${point(outer, 0)}${spikes}Z`;
}

export function spokes(count: number, from: number, to: number): string {
  return around(count, (turn) => `M${point(from, turn)}L${point(to, turn)}`);
}

/** Runs clockwise from the top, over a `share` of the circle that is below 1. */
export function arc(radius: number, share: number): string {
  return `M${point(radius, 0)}A${radius} ${radius} 0 ${share > 0.5 ? 1 : 0} 1 ${point(radius, share)}`;
}

/** A coin, a rosette and a sun: tiers differ in outline as well as in metal. */
export const OUTLINES: Record<Tier, string> = {
  bronze: scallops(4, 43, 43),
  silver: scallops(12, 42, 14),
  gold: star(16, 48.5, 40.5),
};

export const MILLING = spokes(48, 35.5, 38.5);
