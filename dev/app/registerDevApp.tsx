import { registerRootComponent } from 'expo';
import { App } from '../../App';
import type { Services } from '../../src/services/types';
import { TestLoginChooser } from './TestLoginChooser';

export function registerDevApp(services: Services): void {
  registerRootComponent(() => (
    <>
      <App services={services} />
      <TestLoginChooser />
    </>
  ));
}
