import { registerRootComponent } from 'expo';
import App from './App';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { createServices } from './src/services/createServices';

const platform = createNativePlatform();
const services = createServices(platform);

// The task is defined at module scope, because the system can run it without mounting the UI.
platform.location.defineTask(services.fixProcessor.handleTaskFixes);

registerRootComponent(() => <App services={services} />);
