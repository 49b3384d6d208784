export { ConnectionSheet } from './components/ConnectionSheet';
export { LaterFlightsBanner } from './components/LaterFlightsBanner';
export { OfferLayover } from './components/OfferLayover';
export { formatRequiredTime, formatStepSummary, getOutlook } from './describeEstimate';
export { LaterFlightsScreen } from './screens/LaterFlightsScreen';
