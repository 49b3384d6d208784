export { NamePopup } from './components/NamePopup';
export { CreditsScreen } from './screens/CreditsScreen';
export { ProfileScreen } from './screens/ProfileScreen';
