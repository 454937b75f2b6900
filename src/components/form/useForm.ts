import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import { toFailure } from '../../utils/http/failure';
import { describeFailure } from '../../utils/i18n/problems';
import type { FirstError } from './Form';

export type Problems = Record<string, string | undefined>;

export type Submission<Values> = {
  /** The same rules that the server applies. */
  check: (values: Values) => Problems | undefined;
  send: (values: Values) => Promise<unknown>;
};

type Binding<Value> = {
  name: string;
  value: Value;
  problem?: string;
  onChange: (value: Value) => void;
};

export type FormState<Values, Action> = {
  values: Values;
  hasChanges: boolean;
  /** The action that is waiting for the server. */
  running?: Action;
  firstError?: FirstError;
  /** A failure that no field explains. */
  trouble?: { text: string; onAction: () => void };
  bind: <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;
  submit: (action: Action) => Promise<void>;
};

/**
 * A form with one or more submit buttons. List the initial values in screen order, under the API's
 * field names. Errors appear at the first submit and clear as they are mended; input is always kept.
 */
export function useForm<Values extends object, Action extends string>(
  initialValues: Values,
  actions: Record<Action, Submission<Values>>,
): FormState<Values, Action> {
  const [tried, setTried] = useState<Action>();
  const [running, setRunning] = useState<Action>();
  const [firstError, setFirstError] = useState<FirstError>();
  const [failureText, setFailureText] = useState<string>();

  const { values, errors, dirty, setErrors, setFieldValue } = useFormik<Values>({
    initialValues,
    validate: (current) => (tried ? actions[tried].check(current) : undefined),
    // Formik's own submit takes no argument, and these forms have several buttons.
    onSubmit: () => {},
  });

  function show(problems: Problems = {}): boolean {
    setErrors(problems as FormikErrors<Values>);
    const name = Object.keys(initialValues).find((field) => problems[field]);
    if (name) setFirstError({ name });
    return name !== undefined;
  }

  async function submit(action: Action): Promise<void> {
    if (running) return;
    setTried(action);
    setFailureText(undefined);
    if (show(actions[action].check(values))) return;

    setRunning(action);
    try {
      await actions[action].send(values);
    } catch (error) {
      const failure = toFailure(error);
      if (!show(failure.fields)) setFailureText(describeFailure(failure));
    }
    setRunning(undefined);
  }

  return {
    values,
    hasChanges: dirty,
    running,
    firstError,
    trouble:
      failureText && tried ? { text: failureText, onAction: () => submit(tried) } : undefined,
    bind: (name) => ({
      name,
      value: values[name],
      problem: (errors as Problems)[name],
      onChange: (value) => void setFieldValue(name, value),
    }),
    submit,
  };
}
