export { ForecastBanner } from './components/ForecastBanner';
export { ForecastScreen } from './screens/ForecastScreen';
