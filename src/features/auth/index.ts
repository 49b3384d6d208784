export { SignedOutCard } from './components/SignedOutCard';
export { SignedOutTabScreen } from './screens/SignedOutTabScreen';
export { SignInScreen } from './screens/SignInScreen';
