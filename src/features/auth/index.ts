export { AccountButton } from './components/AccountButton';
export { AccountSync } from './components/AccountSync';
export { CodeForm } from './components/CodeForm';
export { EmailForm } from './components/EmailForm';
export { SignedOutCard } from './components/SignedOutCard';
export { useUpdateAccount } from './hooks/accountQueries';
export { useSignOut } from './hooks/useSignOut';
export { SignInScreen } from './screens/SignInScreen';
export { SignInAccessoryContext, type SignInAccessoryProps } from './SignInAccessoryContext';
