import { act, screen, waitFor } from '@testing-library/react-native';

import { EMPTY_LAYOUT } from '@/domain/roomPlan/roomPlan';

import {
  createDetectedObject,
  createLayout,
  createOpening,
  createRoomPlan,
  createWall,
} from '../../../../dev/factories/roomPlan';
import { fillField } from '../../../../dev/testing/fillField';
import { openPlanEditor } from '../../../../dev/testing/openPlanEditor';
import { pressControl } from '../../../../dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };
const { walls } = createLayout();

async function submitField(label, text, submitLabel = 'Save') {
  await fillField(label, text);
  await pressControl(submitLabel);
}

describe('walls', () => {
  const TOP_DIMENSION = [200, -37];

  it('resizes the room to a typed dimension', async () => {
    const { tap } = await openPlanEditor();

    await tap(TOP_DIMENSION);
    await submitField('Length', '412');

    expect(await screen.findByText('Area 20.6 m²')).toBeOnTheScreen();
  });

  it('explains a length that it cannot read', async () => {
    const { tap } = await openPlanEditor();

    await tap(TOP_DIMENSION);
    await submitField('Length', 'four');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Type a length/);
  });

  it('keeps the exact length when only the height is edited in inches', async () => {
    const { tap, expectStoredPlan } = await openPlanEditor({ unit: 'in' });

    await tap(TOP_DIMENSION);
    await submitField('Wall height', "10'");

    await expectStoredPlan({ walls: walls.with(0, createWall({ heightCm: 304.8 })) });
  });

  it('switches units without changing the geometry', async () => {
    const { expectStoredPlan } = await openPlanEditor();

    await pressControl('Plan options');
    await pressControl('Inches', 'radio');

    expect(screen.getByText('Area 215.3 ft²', HIDDEN)).toBeOnTheScreen();
    await expectStoredPlan({ unit: 'in', walls });
  });

  it('undoes a whole drag in one step', async () => {
    const { drag } = await openPlanEditor();
    await drag([400, 100], [300, 100]);
    expect(screen.getByText('Area 15.0 m²')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Area 20.0 m²')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('marks the open ends after a wall is deleted', async () => {
    const { tap } = await openPlanEditor();

    await tap([400, 100]);
    await pressControl('Delete');

    expect(screen.getByText('Area —')).toBeOnTheScreen();
    expect(screen.getAllByTestId('open-end', HIDDEN)).toHaveLength(2);
  });

  it('draws a room by tapping corner after corner', async () => {
    const { tap } = await openPlanEditor(EMPTY_LAYOUT);

    for (const corner of [
      [0, 0],
      [300, 5],
      [305, 400],
      [-4, 396],
      [3, 3],
    ])
      await tap(corner);

    expect(screen.getByText('Area 12.0 m²')).toBeOnTheScreen();
  });

  it('names a room', async () => {
    const { tap } = await openPlanEditor();

    await tap([200, 250]);
    await pressControl('Rename');
    await submitField('Name', ' Nursery ');

    expect(screen.getByText('Nursery')).toBeOnTheScreen();
  });
});

describe('openings', () => {
  it('adds a window where the wall is tapped', async () => {
    const { tap, expectStoredPlan } = await openPlanEditor();

    await pressControl('Window', 'radio');
    await tap([405, 200]);

    await expectStoredPlan({ openings: [{ kind: 'window', wallId: 'wall-1', offsetCm: 140 }] });
  });

  it('slides a door along its wall', async () => {
    const { drag, expectStoredPlan } = await openPlanEditor({ openings: [createOpening()] });

    await drag([145, 0], [245, 30]);

    await expectStoredPlan({ openings: [{ offsetCm: 200 }] });
  });

  it('measures a typed position from the left, whichever way the wall runs', async () => {
    const openings = [createOpening({ wallId: 'wall-2' })];
    const { tap, expectStoredPlan } = await openPlanEditor({ openings });

    await tap([255, 500]);
    await pressControl('Size');
    await submitField('From left corner', '20');

    await expectStoredPlan({ openings: [{ offsetCm: 290 }] });
  });

  it('refuses a position past the end of the wall', async () => {
    const { tap } = await openPlanEditor({ openings: [createOpening()] });

    await tap([145, 0]);
    await pressControl('Size');
    await submitField('From left corner', '350');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This wall is 400 cm long/);
  });
});

describe('without dragging', () => {
  it('draws a room from typed lengths', async () => {
    await openPlanEditor(EMPTY_LAYOUT);

    for (const length of ['400', '5 m', '400', '500']) {
      await pressControl('Type a length');
      await submitField('Length', length, 'Add wall');
    }

    expect(await screen.findByText('Area 20.0 m²')).toBeOnTheScreen();
  });

  it('selects a wall from the list and moves it', async () => {
    await openPlanEditor();

    await pressControl('Plan options');
    await pressControl('Everything in this plan');
    expect(screen.getByText(/^Room, right side · 500 cm/)).toBeOnTheScreen();
    await pressControl('Wall 2');
    await pressControl('Move');
    await pressControl('Move right');

    expect(screen.getByText('Area 20.5 m²')).toBeOnTheScreen();
  });
});

describe('a scanned plan', () => {
  it('loses its approximate area when the dashed walls are removed', async () => {
    await openPlanEditor({ walls: walls.with(0, createWall({ kind: 'virtual' })) });
    expect(screen.getByText('Area ≈ 20.0 m²')).toBeOnTheScreen();

    await pressControl('Plan options');
    await pressControl('Remove dashed walls');

    expect(screen.getByText('Area —')).toBeOnTheScreen();
  });

  it('removes a detected object', async () => {
    const { tap, expectStoredPlan } = await openPlanEditor({
      detectedObjects: [createDetectedObject()],
    });

    await tap([200, 250]);
    await pressControl('Delete');

    await expectStoredPlan({ detectedObjects: [] });
  });
});

it('syncs an edit, which can still be undone afterwards', async () => {
  const { drag, server } = await openPlanEditor({}, { account: 'pro' });
  const { roomPlans } = server.getAccount('pro@roomwright.test');

  await drag([400, 100], [300, 100]);
  await waitFor(() => expect(roomPlans.get(createRoomPlan().id)?.value.areaM2).toBe(15));
  await pressControl('Undo');

  await waitFor(() => expect(roomPlans.get(createRoomPlan().id).value.areaM2).toBe(20));
});

describe('a failed save', () => {
  async function editWithFullStorage() {
    const editor = await openPlanEditor();
    act(() => editor.scenario.setState({ isStorageFull: true }));
    await editor.drag([400, 100], [300, 100]);
    await screen.findByText('Your last changes aren’t saved');
    return editor;
  }

  it('is stored by a retry', async () => {
    const { scenario, expectStoredPlan } = await editWithFullStorage();

    act(() => scenario.setState({ isStorageFull: false }));
    await pressControl('Try again');

    await expectStoredPlan({ areaM2: 15 });
  });

  it('asks before leaving', async () => {
    await editWithFullStorage();

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Leave without saving' })).toBeOnTheScreen();
  });
});
