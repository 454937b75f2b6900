import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonBar } from '../../components/ButtonBar';
import { Footer } from '../../components/Footer';
import { Form } from '../../components/form/Form';
import { ImageField } from '../../components/form/ImageField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { linkInput, TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Trouble } from '../../components/Trouble';
import { organizerApi } from '../../reducers/organizer/endpoints';
import { t } from '../../utils/i18n/t';
import { AddressResult } from './AddressResult';
import { CategoryField } from './CategoryField';
import { EndingButtons } from './EndingButtons';
import { inputOf, problemsOf, valuesOf, type Basis } from './eventValues';
import { TimeFields } from './TimeFields';
import { useAddressLookup } from './useAddressLookup';
import { useEventActions } from './useEventActions';

export function EventForm({ id, basis }: { id: string; basis: Basis }): ReactElement {
  const { stored } = basis;
  const isPublished = stored?.status === 'published';
  const actions = useEventActions(id);
  const [upload, { isLoading: isUploading }] = organizerApi.useUploadImageMutation();

  const form = useForm(valuesOf(basis), {
    save: {
      check: (values) => problemsOf(values, basis, isPublished ? 'public' : 'draft'),
      send: (values) => actions.save(inputOf(values, basis)),
    },
    publish: {
      check: (values) => problemsOf(values, basis, 'public'),
      send: (values) => actions.publish(inputOf(values, basis)),
    },
  });
  const { bind, values, running } = form;
  const lookup = useAddressLookup(values.address, stored);
  const address = bind('address');

  function submitButton(action: 'save' | 'publish', label: string, isMain: boolean): ReactElement {
    return (
      <Button
        kind={isMain ? 'primary' : 'secondary'}
        label={label}
        busy={running === action}
        disabled={isUploading || running !== undefined}
        onPress={() => {
          // On a phone, pressing a button leaves the focus in the address field.
          lookup.lookUp();
          void form.submit(action);
        }}
      />
    );
  }

  return (
    <>
      <LeaveGuard hasChanges={form.hasChanges} exit={actions.exit} />
      <Form firstError={form.firstError}>
        <ImageField
          {...bind('poster_url')}
          kind="poster"
          label={t('editor.poster')}
          upload={upload}
          isUploading={isUploading}
        />
        <TextField {...bind('title')} label={t('editor.title')} />
        <CategoryField {...bind('category')} label={t('editor.category')} />
        <TextField {...bind('description')} label={t('editor.description')} multiline />
        <TimeFields values={values} bind={bind} basis={basis} />
        <TextField {...bind('venue_name')} label={t('editor.venue')} autoCapitalize="words" />
        <TextField
          {...address}
          problem={lookup.places?.length === 0 ? 'address_not_found' : address.problem}
          label={t('editor.address')}
          placeholder={t('editor.addressExample')}
          autoCorrect={false}
          onBlur={lookup.lookUp}
        >
          <AddressResult
            lookup={lookup}
            cityId={values.city_id}
            onChoose={bind('city_id').onChange}
          />
        </TextField>
        <TextField
          {...bind('ticket_url')}
          {...linkInput}
          label={t('common.optional', { label: t('editor.tickets') })}
        />
        {stored && <EndingButtons event={stored} isClosed={false} actions={actions} />}
      </Form>
      <Footer>
        {form.trouble && <Trouble {...form.trouble} />}
        {isPublished ? (
          submitButton('save', t('form.saveChanges'), true)
        ) : (
          <ButtonBar>
            {submitButton('save', t('editor.saveDraft'), false)}
            {submitButton('publish', t('editor.publish'), true)}
          </ButtonBar>
        )}
      </Footer>
    </>
  );
}
