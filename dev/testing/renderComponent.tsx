import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AppContext } from '@/hooks/useAppContext';
import { createI18n } from '@/i18n/createI18n';
import { createStores } from '@/stores/createStores';

import { createMemoryServer } from '../memory-server/memoryServer';
import { createScenarioStore, type Scenario } from '../scenario';
import { createTestServices } from './createTestServices';

/** Renders one shared component in the app's contexts. The stores do no background work. */
export function renderComponent(element: ReactElement, initialScenario: Partial<Scenario> = {}) {
  const scenario = createScenarioStore();
  scenario.setState(initialScenario);
  const services = createTestServices({ scenario, server: createMemoryServer() });
  const context = { services, stores: createStores(services) };
  const i18n = createI18n();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppContext value={context}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>{children}</NavigationContainer>
        </I18nextProvider>
      </AppContext>
    );
  }

  render(element, { wrapper: Providers });
  return { ...context, scenario };
}
