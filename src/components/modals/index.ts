export * from './CalendarPopup';
export * from './ConfirmDialog';
export { ModalHost, useModalBehavior } from './ModalHost';
export * from './OptionPopup';
export * from './Popup';
export * from './Sheet';
