import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, getFieldErrors } from '@/api/errors';

/** Shows a failed request in `form`: beside each field that the server names, and otherwise in FormError. */
export function applyServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(getFieldErrors(error)) as [Path<Values>, string][];
  if (fieldErrors.length === 0) {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
  fieldErrors.forEach(([path, message], index) => {
    const value = form.getValues(path);
    const isField = value !== undefined && !Array.isArray(value);
    form.setError(isField ? path : 'root.server', { message }, { shouldFocus: index === 0 });
  });
}
