export { WidgetSync } from './components/WidgetSync';
export { publishWidgetSnapshot, refreshWidgets } from './publishSnapshot';
