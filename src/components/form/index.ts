export * from './DiscardDialog';
export * from './FormDateTimeFields';
export * from './FormError';
export * from './FormPickerField';
export * from './FormTextField';
export * from './PickerField';
export * from './serverErrors';
export * from './useDiscardGuard';
