import { sumBy } from '../quantities';
import { HOUR_MS } from '../time';

export interface RawLevelInput {
  /** In any order. Doses after `atMs` contribute nothing. */
  doses: readonly { takenAtMs: number; doseMg: number }[];
  halfLifeHours: number;
  atMs: number;
}

/** Returns the level before normalisation, in mg: Σ doseMg × 0.5^((atMs − takenAtMs) / half-life). */
export function computeRawLevel({ doses, halfLifeHours, atMs }: RawLevelInput): number {
  if (!(halfLifeHours > 0)) {
    throw new RangeError(`halfLifeHours must be greater than 0; received ${halfLifeHours}`);
  }
  const halfLifeMs = halfLifeHours * HOUR_MS;
  return sumBy(doses, ({ takenAtMs, doseMg }) =>
    takenAtMs <= atMs ? doseMg * 0.5 ** ((atMs - takenAtMs) / halfLifeMs) : 0,
  );
}
