const MAX_UNDO_STEPS = 200;

/** Whole snapshots. Edits share what they leave unchanged, so a step costs little memory. */
export interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushStep<State>(history: History<State>, present: State): History<State> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const previous = history.past.at(-1);
  if (previous === undefined) return history;
  return {
    past: history.past.slice(0, -1),
    present: previous,
    future: [history.present, ...history.future],
  };
}

export function redoStep<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
