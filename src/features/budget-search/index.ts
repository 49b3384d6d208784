export { BudgetSearchScreen } from './screens/BudgetSearchScreen';
