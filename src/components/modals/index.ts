export * from './CalendarPopup';
export * from './ConfirmDialog';
export { ModalHost } from './ModalHost';
export * from './OptionPopup';
export * from './OptionSearchPopup';
export * from './Popup';
export * from './Sheet';
