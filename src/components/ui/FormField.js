import { useController } from 'react-hook-form';

/** Binds a `component` that takes `value`, `onChange` and `error` to a react-hook-form field. */
export function FormField({ component: Component, control, name, ...componentProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Component
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...componentProps}
    />
  );
}
