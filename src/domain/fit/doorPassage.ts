import type { SizeCm } from '../length';
import { findMinimum } from '../roomPlan/geometry/findMinimum';

type CarryOrientation = 'upright' | 'onSide' | 'lying' | 'tilted';

export interface DoorPassage {
  orientation: CarryOrientation;
  /** The space left in the tighter direction. Negative when the box does not pass. */
  marginCm: number;
}

/** A file's 32-bit coordinates make an 80 cm side 80.000001 cm, which must not fail by "0 cm". */
const ROUNDING_ERROR_CM = 0.05;

type DoorSize = Pick<SizeCm, 'widthCm' | 'heightCm'>;

/** Returns the easiest orientation in which `box` passes `door`, or else the one that comes closest. */
export function checkDoorPassage(box: SizeCm, door: DoorSize): DoorPassage {
  const shortCm = Math.min(box.widthCm, box.depthCm);
  const longCm = Math.max(box.widthCm, box.depthCm);
  const measurePassage = (
    orientation: CarryOrientation,
    acrossCm: number,
    upCm: number,
  ): DoorPassage => {
    const marginCm = Math.min(door.widthCm - acrossCm, door.heightCm - upCm);
    return { orientation, marginCm: Math.abs(marginCm) < ROUNDING_ERROR_CM ? 0 : marginCm };
  };

  const upright = measurePassage('upright', shortCm, box.heightCm);
  const passages = [
    upright,
    measurePassage('onSide', box.heightCm, shortCm),
    // A box that is taller than it is long can also go through lying down, top first.
    measurePassage('lying', shortCm, longCm),
    measurePassage('lying', longCm, shortCm),
    ...listTiltedExtents(box, door).map(([acrossCm, upCm]) =>
      measurePassage('tilted', acrossCm, upCm),
    ),
  ];
  return (
    passages.find(({ marginCm }) => marginCm >= 0) ??
    findMinimum(passages, ({ marginCm }) => -marginCm) ??
    upright
  );
}

/**
 * A flat box can pass along the door's diagonal. Between the two square positions, its smallest
 * cross-section has the most space at the angle where the margins in width and height are equal.
 */
function listTiltedExtents(box: SizeCm, door: DoorSize): [acrossCm: number, upCm: number][] {
  const [thinCm = 0, wideCm = 0] = [box.widthCm, box.depthCm, box.heightCm].sort((a, b) => a - b);
  const ratio = (door.heightCm - door.widthCm) / (wideCm - thinCm);
  if (!(Math.abs(ratio) < 1)) return [];

  const angleRad = Math.acos(ratio / Math.SQRT2) - Math.PI / 4;
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [[thinCm * cosine + wideCm * sine, thinCm * sine + wideCm * cosine]];
}
