export { default as auth } from './auth.json';
export { default as charts } from './charts.json';
export { default as common } from './common.json';
export { default as flights } from './flights.json';
export { default as forecast } from './forecast.json';
export { default as offers } from './offers.json';
export { default as search } from './search.json';
