import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  useForm as useHookForm,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { errorMessage, i18n, translateSentence } from '@/i18n';

/** What `FormActions` and `FormDialog` need of any form. */
export interface Submittable {
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last try did not save. */
  failure: string | undefined;
}

/** Each message in react-hook-form's tree of errors, with its dotted path. */
function problemsIn(errors: object, path: string[] = []): { path: string; message: string }[] {
  return Object.entries(errors).flatMap(([key, value]) => {
    if (key === 'message' && typeof value === 'string') return { path: path.join('.'), message: value };
    if (key === 'ref' || typeof value !== 'object' || value === null) return [];
    return problemsIn(value, key === 'root' ? path : [...path, key]);
  });
}

/** A rule with no sentence of its own gets valibot's, which is written for programmers. */
function inWords(message: string, value: unknown): string {
  if (!/^Invalid [\w-]+: (Expected|Received)/.test(message)) return translateSentence(message);
  return i18n.t(value === null || value === undefined || value === '' ? 'form.required' : 'form.invalid');
}

/**
 * Binds the kit's fields to a schema: `<TextField label="Name" {...form.field('name')} />`.
 * `save` gets the parsed values. What it throws is shown by `FormActions`, and the fields keep their text.
 */
export function useForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaults: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
) {
  const form = useHookForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues: defaults });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const values = form.watch();
  const [refusal, setRefusal] = useState<string>();
  const inputs = useRef(new Map<string, { focus: () => void } | null>()).current;
  const saving = useRef(false);

  const problems = problemsIn(errors).map(({ path, message }) => ({
    path,
    message: inWords(message, get(values, path)),
  }));
  const isUnder = (name: string, path: string) => path === name || path.startsWith(`${name}.`);

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setRefusal(undefined);
    try {
      await form.handleSubmit(
        async (parsed) => {
          await save(parsed);
          form.reset(form.getValues());
        },
        (found) => [...inputs].find(([name, input]) => input && get(found, name))?.[1]?.focus(),
      )();
    } catch (error) {
      setRefusal(errorMessage(error));
    } finally {
      saving.current = false;
    }
  }

  /** Null stands for an emptied field, which the schema then judges. */
  function set<Name extends FieldPath<Input>>(name: Name, value: FieldPathValue<Input, Name> | null) {
    form.setValue(name, value as FieldPathValue<Input, Name>, { shouldDirty: true });
    // All of it, because one field's value can settle another's error.
    if (isSubmitted || problems.length > 0) form.trigger();
  }

  function field<Name extends FieldPath<Input>>(name: Name) {
    if (!inputs.has(name)) inputs.set(name, null);
    return {
      value: get(values, name) as FieldPathValue<Input, Name>,
      onChange: (value: FieldPathValue<Input, Name> | null) => set(name, value),
      onSubmit: submit,
      error: problems.find(({ path }) => isUnder(name, path))?.message,
      ref: (input: { focus: () => void } | null) => void inputs.set(name, input),
    };
  }

  const fieldless = problems.find(({ path }) => ![...inputs.keys()].some((name) => isUnder(name, path)));
  const failure = refusal ?? fieldless?.message ?? (problems.length > 0 ? i18n.t('form.checkFields') : undefined);

  return { field, values, set, reset: form.reset, submit, busy: isSubmitting, dirty: isDirty, failure };
}
