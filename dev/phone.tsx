import { registerRootComponent } from 'expo';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { AsyncApp } from '@app/AsyncApp';
import { createNativeServices } from '@platform/native/createNativeServices';

import { getDevelopmentApiUrl } from './developmentApi';
import { FakeSignIn } from './fakes/FakeSignIn';
import { TestAccountPicker } from './TestAccountPicker';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The host that served this bundle is the one that the emulator or device can reach. */
function getMetroHostname(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

const signIn = new FakeSignIn();
const servicesPromise = createNativeServices(getDevelopmentApiUrl(getMetroHostname()), signIn);

function DevelopmentApp() {
  return (
    <>
      <AsyncApp servicesPromise={servicesPromise} />
      <TestAccountPicker signIn={signIn} />
    </>
  );
}

registerRootComponent(DevelopmentApp);
