import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { t } from '../../utils/i18n/t';
import { ConfirmDialog } from '../ConfirmDialog';

type Props = {
  hasChanges: boolean;
  /** Set once the form is saved: the guard then leaves this way without asking. */
  exit?: NavigationAction;
};

/** Asks before a way out of the screen would lose what was typed. */
export function LeaveGuard({ hasChanges, exit }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !exit, ({ data }) => setBlocked(data.action));
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [exit, navigation]);

  return (
    blocked && (
      <ConfirmDialog
        title={t('form.discardTitle')}
        body={t('form.discardBody')}
        confirmLabel={t('form.discard')}
        keepLabel={t('form.keepEditing')}
        onKeep={() => setBlocked(null)}
        onConfirm={() => {
          setBlocked(null);
          navigation.dispatch(blocked);
        }}
      />
    )
  );
}
