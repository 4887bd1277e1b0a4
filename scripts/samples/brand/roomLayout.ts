export const ROOM_SIZE_CM = { width: 380, depth: 320, height: 220 } as const;
export const SHELL_THICKNESS_CM = 10;

export interface RoomItem {
  sampleId: string;
  /** In cm from the corner where the two walls meet the floor. */
  position: readonly [x: number, y: number, z: number];
  rotationDeg?: number;
}

export const ROOM_ITEMS: readonly RoomItem[] = [
  { sampleId: 'tessel-rug', position: [222, 0, 188] },
  { sampleId: 'halden-sofa', position: [205, 0, 52] },
  { sampleId: 'eddy-coffee-table', position: [225, 1, 180] },
  { sampleId: 'alder-armchair', position: [136, 1, 252], rotationDeg: 100 },
  { sampleId: 'trio-floor-lamp', position: [346, 0, 36] },
  { sampleId: 'fig-plant', position: [50, 0, 42] },
  { sampleId: 'reed-sideboard', position: [25, 0, 190], rotationDeg: 90 },
  { sampleId: 'dune-vases', position: [25, 74, 145], rotationDeg: 80 },
  { sampleId: 'morel-lamp', position: [25, 74, 245] },
];
