import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ModelCard } from '@/components/ModelCard';
import { fit } from '@/i18n/en/fit';

import { createModel } from '../../../../dev/factories/model';
import {
  saveSampleModel,
  seedCorruptModel,
  seedModels,
  seedSignInAfterGuest,
} from '../../../../dev/seed/models';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openModels(options) {
  const app = await renderApp({ seeds: [seedModels], ...options });
  await openTab('Models');
  await screen.findByLabelText('Search models');
  return app;
}

function listCards() {
  return screen.UNSAFE_queryAllByType(ModelCard).filter(({ props }) => props.badge);
}

function expectCardNames(expectedNames) {
  return waitFor(() => {
    expect(
      listCards()
        .map(({ props }) => props.name)
        .sort(),
    ).toEqual(expectedNames);
  });
}

it('searches by name', async () => {
  await openModels();

  fireEvent.changeText(screen.getByLabelText('Search models'), 'SOFA');

  await expectCardNames(['Halden sofa']);
});

it('filters by category', async () => {
  await openModels();

  await pressControl('Dining', 'radio');

  await expectCardNames(['Linden dining table', 'Wren dining chair']);
});

it('says why a model over the plan limit stays on the phone', async () => {
  await openModels({ account: 'free' });

  expect(await screen.findByText(/^1 model stays on this phone/)).toBeOnTheScreen();
});

it('opens a box that is added from the menu', async () => {
  await openModels();

  await pressControl('Add model');
  await pressControl('Add a box');
  await pressControl(fit.box.submit);

  expect(await screen.findByLabelText('3D preview of Box')).toHaveTextContent(/120 cm/);
});

it('reports a corrupt record', async () => {
  await openModels({ seeds: [seedModels, seedCorruptModel] });

  expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
});

it('recovers the 3D file of a corrupt model record', async () => {
  async function seedOverwrittenRecord({ stores, services }) {
    const { id } = await saveSampleModel(stores, 'sol-rug');
    await services.fileStorage.writeText(`owners/guest/models/${id}.json`, '');
  }
  await openModels({ seeds: [seedModels, seedOverwrittenRecord] });

  await pressControl('See what you can do');
  await pressControl('Recover what is left');

  expect(await screen.findByRole('button', { name: 'Recovered model' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/can’t be read/)).not.toBeOnTheScreen());
});

describe('categories', () => {
  beforeEach(async () => {
    await openModels();
    await pressControl('Dining', 'radio');
    await pressControl('Categories');
    await pressControl('Dining');
  });

  it('renames and recolors a category', async () => {
    fireEvent.changeText(screen.getByLabelText('Category name'), ' Kitchen ');
    await pressControl('Plum', 'radio');
    await pressControl('Save category');

    await pressControl('Kitchen');

    expect(screen.getByRole('radio', { name: 'Plum' })).toBeChecked();
  });

  it('refuses a name that is in use', async () => {
    fireEvent.changeText(screen.getByLabelText('Category name'), 'bedroom');
    await pressControl('Save category');

    expect(await screen.findByText(/already have a category/)).toBeOnTheScreen();
  });

  it('keeps the models of a deleted category and clears its filter', async () => {
    await pressControl('Delete category');
    await pressControl('Delete category');
    await screen.findByText('Category deleted');
    await pressControl('Back');

    await waitFor(() => expect(listCards()).toHaveLength(6));
  });
});

it('moves guest data after the user agrees at sign-in', async () => {
  await renderApp({ seeds: [seedModels, seedSignInAfterGuest] });

  await screen.findByText('6 models');
  await pressControl('Move to this account');
  await openTab('Models');

  expect(await screen.findByRole('button', { name: 'Rowan king bed' })).toBeOnTheScreen();
});

describe('with 1,000 models', () => {
  async function seedManyModels({ services }) {
    for (let index = 0; index < 1000; index += 1) {
      const id = String(index).padStart(4, '0');
      const entry = {
        record: createModel({ id, name: `Model ${id}` }),
        isPending: true,
        baseUpdatedAt: null,
      };
      const text = JSON.stringify({ schemaVersion: 1, record: entry });
      await services.fileStorage.writeText(`owners/guest/models/${id}.json`, text);
    }
  }

  beforeEach(async () => {
    await openModels({ seeds: [seedManyModels] });
    await screen.findByRole('button', { name: 'Model 0000' });
  });

  it('mounts under 40 cards', () => {
    expect(listCards().length).toBeLessThan(40);
  });

  it('renders only the edited card again', async () => {
    await pressControl('Model 0001');
    await pressControl('Edit model');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Renamed'));
    // A card that renders again passes a new props object to `ModelCard`.
    const propsBeforeEdit = new Set(listCards().map(({ props }) => props));

    await pressControl('Save');
    await screen.findByText('Changes saved');

    const renderedCards = listCards().filter(({ props }) => !propsBeforeEdit.has(props));
    expect(renderedCards.map(({ props }) => props.name)).toEqual(['Renamed']);
  });
});
