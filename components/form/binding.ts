import type { FormikProps } from 'formik';

/** Ties a field to one value of a form. A prop rather than a context, so that it also works inside a sheet. */
export type Binding<Values> = {
  form: FormikProps<Values>;
  name: (keyof Values & string) | `${keyof Values & string}.${number}`;
};

/** An error waits until the field was left or the form was submitted. */
export function fieldState<Values>({ form, name }: Binding<Values>) {
  const { value, error, touched } = form.getFieldMeta<string>(name);
  return { value, error: touched ? error : undefined };
}
