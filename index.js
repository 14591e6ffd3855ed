import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { routeContext } from './src/routeContext.js';
import { createServices } from './src/services/createServices.js';
import { getProductionConfig } from './src/services/productionConfig.js';

const services = createServices(getProductionConfig());

registerRootComponent(() => <App services={services} routeContext={routeContext} />);
