/** The browser preview's entry: the real app and server, with browser stand-ins for the device. */
import { DevApp } from '../DevApp';
import { createBrowserServices } from './browserServices';
import { mountComponent, rootElement } from './mount';

const services = createBrowserServices();

mountComponent(() => <DevApp services={services} apiUrl={rootElement.dataset.apiUrl!} />);
