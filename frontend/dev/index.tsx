import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDevServices } from './devServices';
import { TestLogins } from './TestLogins';

const App = createApp(createDevServices());

registerRootComponent(() => (
  <App>
    <TestLogins />
  </App>
));
