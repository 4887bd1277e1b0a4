/** A plan is ink on paper in both themes, as it is when exported. */
export const PLAN_COLORS = {
  paper: '#F4EDE1',
  gridLine: 'rgba(107, 87, 64, 0.09)',
  wall: '#33241B',
  column: '#8C7B69',
  threshold: '#FBF7F0',
  window: '#DDEBF0',
  windowLine: '#355F73',
  line: '#7D6A54',
  text: '#3A2518',
  textSecondary: '#5F4C37',
  footprint: '#FFFDF9',
  detectedObject: 'rgba(255, 253, 249, 0.86)',
  labelBorder: 'rgba(107, 87, 64, 0.3)',
  selection: '#B9491B',
  selectionFill: 'rgba(232, 132, 92, 0.14)',
  onSelection: '#FFFFFF',
  guide: '#2F7594',
  danger: '#A3312A',
} as const;

/** Floor tints, given to rooms in turn. */
export const ROOM_TINTS = ['#FCF6EA', '#E7EDDF', '#E4ECEE', '#F6E5D9', '#EDE6EE'] as const;
