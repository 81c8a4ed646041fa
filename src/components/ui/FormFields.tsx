import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { translateMessage, useLanguage } from '../../i18n';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Switch, type SwitchProps } from './Switch';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<Props, 'value' | 'checked' | 'onChange' | 'onChangeText' | 'error'>;

function useBoundField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): { field: ControllerRenderProps<Values>; error?: string } {
  useLanguage();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return { field, error: message && translateMessage(message) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={error}
    />
  );
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<unknown>, Values, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <ChipGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<unknown>, Values, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchProps, Values, Output>): ReactElement {
  const { field } = useBoundField({ control, name });
  return (
    <Switch {...props} value={Boolean(field.value)} onChange={field.onChange} />
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<CheckboxProps, Values, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <Checkbox
      {...props}
      checked={Boolean(field.value)}
      onChange={field.onChange}
      error={error}
    />
  );
}
