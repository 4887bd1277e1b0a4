import { screen } from '@testing-library/react-native';

import { createPlacement } from '../../../../dev/factories/roomPlan';
import { openPlanEditor } from '../../../../dev/testing/openPlanEditor';
import { readStoredRecords } from '../../../../dev/testing/readStoredRecords';
import { pressControl } from '../../../../dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };

describe('furniture', () => {
  const placements = [createPlacement()];

  it('shows the footprint of a model that is not on this phone', async () => {
    await openPlanEditor({ placements });

    expect(screen.getByText('Sofa', HIDDEN)).toBeOnTheScreen();
  });

  it('snaps a dragged item flush with a wall', async () => {
    const { drag, expectStoredPlan } = await openPlanEditor({ placements });

    await drag([200, 250], [200, 58]);

    await expectStoredPlan({ placements: [{ x: 200, y: 47.5 }] });
  });

  it('turns an item a quarter with the button', async () => {
    const { tap, expectStoredPlan } = await openPlanEditor({ placements });

    await tap([200, 250]);
    await pressControl('Rotate 90°');

    await expectStoredPlan({ placements: [{ rotationDeg: 90 }] });
  });

  it('makes one model from a sample that is dropped twice', async () => {
    const { dragFromTray, services, expectStoredPlan } = await openPlanEditor();

    await dragFromTray('alder-armchair', [100, 150]);
    await pressControl('Done');
    await dragFromTray('alder-armchair', [300, 350]);

    await expectStoredPlan({ placements: [{ x: 100 }, { x: 300 }] });
    expect((await readStoredRecords(services)).models).toHaveLength(1);
  });

  it('makes one model from a favorite rug that is added twice', async () => {
    async function seedRug({ stores, services }) {
      await services.fileStorage.writeText('rug.jpg', 'image');
      const rug = { id: 'rug', mode: 'rug', imageUri: 'rug.jpg', widthCm: 200, heightCm: 300 };
      await stores.viewItems.getState().addFavorite({ ...rug, lastUsedAt: '2027-01-01T00:00:00Z' });
    }
    const { services, expectStoredPlan } = await openPlanEditor({}, { seeds: [seedRug] });
    await pressControl('Rugs', 'tab');

    await pressControl('Add Rug 200 × 300');
    await pressControl('Done');
    await pressControl('Add Rug 200 × 300');

    await expectStoredPlan({ placements: [{ kind: 'rug' }, { kind: 'rug' }] });
    expect((await readStoredRecords(services)).models).toHaveLength(1);
  });

  it('adds nothing when an item is dropped back on the tray', async () => {
    const { dragFromTray, services } = await openPlanEditor();

    await dragFromTray('alder-armchair', [200, 700]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect((await readStoredRecords(services)).models).toEqual([]);
  });
});
