import type { ReactElement } from 'react';
import { codeRequestRules } from '../../../contract/accountRules';
import { check } from '../../../contract/fields';
import { Button } from '../../components/Button';
import { EventRow } from '../../components/EventRow';
import { Form } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { Trouble } from '../../components/Trouble';
import { useAppSelector } from '../../reducers/hooks';
import { sessionApi } from '../../reducers/session/endpoints';
import { selectIntent } from '../../reducers/session/slice';
import { t } from '../../utils/i18n/t';

type Props = { initialEmail: string; onSent: (email: string) => void };

export function EmailStep({ initialEmail, onSent }: Props): ReactElement {
  const intent = useAppSelector(selectIntent);
  const [requestCode] = sessionApi.useRequestCodeMutation();
  const form = useForm(
    { email: initialEmail },
    {
      send: {
        check: (values) => check(codeRequestRules, values).fields,
        async send(values) {
          const { email } = codeRequestRules.cast(values);
          await requestCode({ email }).unwrap();
          onSent(email);
        },
      },
    },
  );

  return (
    <Form>
      <Text role="heading" variant="display">
        {t(`signIn.heading.${intent?.kind ?? 'plain'}`)}
      </Text>
      {intent?.kind === 'save' && <EventRow event={intent.event} />}
      <Text color="quiet">{t('signIn.emailHint')}</Text>
      <TextField
        {...form.bind('email')}
        label={t('signIn.email')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => form.submit('send')}
      />
      {form.trouble && <Trouble text={form.trouble.text} />}
      <Button
        label={t('signIn.send')}
        busy={Boolean(form.running)}
        onPress={() => form.submit('send')}
      />
    </Form>
  );
}
