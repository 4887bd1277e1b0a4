import fc from 'fast-check';

import { deleteItem } from '@/domain/roomPlan/edit/planTargets';
import { splitWall } from '@/domain/roomPlan/edit/wallEdits';
import { getLayout } from '@/domain/roomPlan/roomPlan';
import { toPlanPoint } from '@/domain/roomPlan/viewport';
import { getWallLengthCm } from '@/domain/roomPlan/walls';

import { createOpening, createPlacement, createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createCanvasController } from '../canvasController';
import { createPlanEditorStore } from '../planEditorStore';
import { createViewportStore } from '../viewportStore';

const plan = createRoomPlan({ openings: [createOpening()], placements: [createPlacement()] });

/** The initial viewport makes a screen point equal to its plan point. */
function createEditor() {
  const savedPlans = [];
  const hapticEffects = [];
  let idCount = 0;
  const createId = () => `id-${idCount++}`;
  const editor = createPlanEditorStore({
    plan,
    savePlan: async (changes) => savedPlans.push(changes),
  });
  const viewports = createViewportStore();
  const haptics = { play: (effect) => hapticEffects.push(effect) };
  const canvas = createCanvasController({ editor, viewports, haptics, createId });

  function holdDrag(from, ...points) {
    canvas.touchDown(from);
    canvas.startDrag();
    points.forEach(canvas.moveDrag);
  }
  return { editor, viewports, canvas, savedPlans, hapticEffects, createId, holdDrag };
}

describe('a drag', () => {
  const path = [
    { x: 400, y: 100 },
    { x: 380, y: 100 },
    { x: 350, y: 100 },
  ];

  it('saves once, when it ends', () => {
    const { holdDrag, canvas, savedPlans } = createEditor();
    holdDrag(...path);
    expect(savedPlans).toEqual([]);

    canvas.endDrag(true);

    expect(savedPlans).toMatchObject([{ areaM2: 17.5 }]);
  });

  it('changes nothing when the system cancels it', () => {
    const { holdDrag, canvas, editor } = createEditor();
    holdDrag(...path);

    canvas.endDrag(false);

    expect(editor.getState()).toMatchObject({ layout: getLayout(plan), draft: null });
  });

  it('is abandoned when a second finger lands', () => {
    const { holdDrag, canvas, savedPlans } = createEditor();
    holdDrag(...path);

    canvas.startTwoFingers();
    canvas.endDrag(true);
    canvas.endTwoFingers(true);

    expect(savedPlans).toEqual([]);
  });

  it('makes no undo step when it ends where it began', () => {
    const { holdDrag, canvas, editor } = createEditor();
    holdDrag(...path, path[0]);

    canvas.endDrag(true);

    expect(editor.getState().history.past).toEqual([]);
  });

  it('ticks once on snapping to a wall', () => {
    const { holdDrag, hapticEffects } = createEditor();

    holdDrag({ x: 200, y: 250 }, { x: 200, y: 150 }, { x: 200, y: 55 }, { x: 205, y: 52 });

    expect(hapticEffects).toEqual(['selection']);
  });

  it('pans from empty floor', () => {
    const { holdDrag, viewports } = createEditor();

    holdDrag({ x: 200, y: 400 }, { x: 230, y: 410 });

    expect(viewports.getState().viewport).toMatchObject({ offsetX: 30, offsetY: 10 });
  });
});

it('keeps the point between two pinching fingers in place', () => {
  const { canvas, viewports } = createEditor();
  const focus = { x: 120, y: 400 };

  canvas.twoFingersDown({ x: 100, y: 400 }, { x: 140, y: 400 });
  canvas.startTwoFingers();
  canvas.pinch(2);

  expect(viewports.getState().viewport.pointsPerCm).toBe(2);
  expect(toPlanPoint(viewports.getState().viewport, focus)).toEqual(focus);
});

it('turns the selected item under two fingers instead of zooming', () => {
  const { canvas, editor, viewports } = createEditor();
  canvas.tap({ x: 200, y: 250 }, []);

  canvas.twoFingersDown({ x: 50, y: 250 }, { x: 350, y: 250 });
  canvas.startTwoFingers();
  canvas.pinch(1.2);
  canvas.rotate(43);
  canvas.endTwoFingers(true);

  expect(editor.getState().layout.placements[0].rotationDeg).toBe(45);
  expect(viewports.getState().viewport.pointsPerCm).toBe(1);
});

describe('a change from another phone', () => {
  const emptiedPlan = { ...plan, placements: [] };

  async function createEditedEditor() {
    const { editor } = createEditor();
    editor.getState().commit(splitWall(getLayout(plan), 'wall-1', 'half'));
    await editor.getState().save();
    return editor;
  }

  it('is shown and cannot be undone', async () => {
    const editor = await createEditedEditor();

    editor.getState().receivePlan(emptiedPlan);
    editor.getState().undo();

    expect(editor.getState().layout).toEqual(getLayout(emptiedPlan));
  });

  it('keeps the undo history when its content is the same', async () => {
    const editor = await createEditedEditor();

    editor
      .getState()
      .receivePlan(JSON.parse(JSON.stringify({ ...plan, ...editor.getState().layout })));

    expect(editor.getState().history.past).toHaveLength(1);
  });
});

describe('after any gestures', () => {
  const point = fc.record({
    x: fc.oneof(fc.constantFrom(0, 145, 200, 400), fc.integer({ min: -100, max: 500 })),
    y: fc.oneof(fc.constantFrom(0, 250, 500), fc.integer({ min: -100, max: 600 })),
  });
  const gesture = fc.record({
    tool: fc.constantFrom('select', 'select', 'wall', 'door', 'window'),
    action: fc.constantFrom('drag', 'drag', 'tap', 'split', 'delete'),
    from: point,
    to: point,
  });
  const gestureLists = fc.array(gesture, { minLength: 5, maxLength: 15 });

  function playGestures(gestures) {
    const { editor, viewports, canvas, holdDrag, createId } = createEditor();
    for (const { tool, action, from, to } of gestures) {
      viewports.setState(viewports.getInitialState());
      editor.getState().setTool(tool);
      if (action === 'drag') {
        holdDrag(from, to);
        canvas.endDrag(true);
        continue;
      }
      canvas.tap(from, []);
      const { layout, selection, commit } = editor.getState();
      if (action === 'split' && selection?.id) commit(splitWall(layout, selection.id, createId()));
      if (action === 'delete' && selection?.id)
        commit(deleteItem(layout, selection.kind, selection.id));
    }
    return editor;
  }

  const assertForAll = (check) =>
    fc.assert(
      fc.property(gestureLists, (gestures) => check(playGestures(gestures))),
      { seed: 1, numRuns: 60 },
    );
  const undoAll = (editor) =>
    editor.getState().history.past.forEach(() => editor.getState().undo());

  it('undo restores the exact plan', () => {
    const original = JSON.stringify(getLayout(plan));
    assertForAll((editor) => {
      undoAll(editor);

      expect(JSON.stringify(editor.getState().layout)).toBe(original);
    });
  });

  it('redo restores the exact edits', () => {
    assertForAll((editor) => {
      const { layout } = editor.getState();

      undoAll(editor);
      editor.getState().history.future.forEach(() => editor.getState().redo());

      expect(editor.getState().layout).toEqual(layout);
    });
  });

  it('every opening lies inside its wall, clear of the others', () => {
    assertForAll((editor) => {
      const { walls, openings } = editor.getState().layout;
      for (const { id, wallId, offsetCm, widthCm } of openings) {
        const wallLengthCm = getWallLengthCm(walls.find((wall) => wall.id === wallId));
        const nextOffsets = openings
          .filter(
            (other) => other.wallId === wallId && other.id !== id && other.offsetCm >= offsetCm,
          )
          .map((other) => other.offsetCm);

        expect(offsetCm).toBeGreaterThanOrEqual(0);
        expect(offsetCm + widthCm).toBeLessThanOrEqual(
          Math.min(wallLengthCm, ...nextOffsets) + 1e-6,
        );
      }
    });
  });
});
