import {getTabName, listRoutes} from './routeRegistry';

const mapPaths = kind => Object.fromEntries(listRoutes(kind).map(({name, path}) => [name, path]));

// A detail screen's path follows its tab's path: "calendar/appointments/:appointmentId".
const buildTabConfig = tabRoute => [
  getTabName(tabRoute),
  {path: tabRoute.path, initialRouteName: tabRoute.name, screens: {[tabRoute.name]: '', ...mapPaths('detail')}},
];

export const createLinking = basePath => ({
  prefixes: ['effleur://'],
  config: {
    path: basePath?.replaceAll('/', '') || undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: Object.fromEntries(listRoutes('tab').map(buildTabConfig))},
      ...mapPaths('modal'),
      ...mapPaths('signedOut'),
      ...mapPaths('anySession'),
    },
  },
});
