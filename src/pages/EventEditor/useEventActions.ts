import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { EventInput } from '../../../contract/eventRules';
import type { OrganizerTab } from '../../../contract/types';
import { backToMyEvents } from '../../navigation/routes';
import { useAppDispatch } from '../../reducers/hooks';
import { notified } from '../../reducers/notice/slice';
import { organizerApi } from '../../reducers/organizer/endpoints';
import { toFailure } from '../../utils/http/failure';
import { t } from '../../utils/i18n/t';

export type EventActions = {
  /** Where to go, once an action has succeeded. */
  exit?: NavigationAction;
  save: (input: EventInput) => Promise<void>;
  publish: (input: EventInput) => Promise<void>;
  cancel: () => Promise<void>;
  remove: (tab: OrganizerTab) => Promise<void>;
};

/** Every action is safe to repeat, since the id stays the same. */
export function useEventActions(id: string): EventActions {
  const dispatch = useAppDispatch();
  const [saveEvent] = organizerApi.useSaveEventMutation();
  const [changeStatus] = organizerApi.useChangeStatusMutation();
  const [deleteEvent] = organizerApi.useDeleteEventMutation();
  const [exit, setExit] = useState<NavigationAction>();

  function finish(message: string, tab: OrganizerTab): void {
    dispatch(notified(message));
    setExit(backToMyEvents(tab));
  }

  return {
    exit,
    async save(input) {
      const { status } = await saveEvent({ id, input }).unwrap();
      if (status === 'draft') finish(t('editor.done.draft'), 'drafts');
      else finish(t('editor.done.edited'), 'published');
    },
    async publish(input) {
      await saveEvent({ id, input }).unwrap();
      const { city_label } = await changeStatus({ id, to: 'publish' }).unwrap();
      finish(t('editor.done.published', { city: city_label! }), 'published');
    },
    async cancel() {
      await changeStatus({ id, to: 'cancel' }).unwrap();
      finish(t('editor.done.cancelled'), 'past');
    },
    async remove(tab) {
      const { error } = await deleteEvent(id);
      if (error && toFailure(error).code !== 'not_found') throw error;
      finish(t('editor.done.deleted'), tab);
    },
  };
}
