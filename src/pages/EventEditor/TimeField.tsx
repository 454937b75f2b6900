import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PressField } from '../../components/form/PressField';
import { useScheme } from '../../theme/colors';
import { t } from '../../utils/i18n/t';
import { formatWallClock } from '../../utils/time/format';
import { asUtcDate, toWallClock } from '../../utils/time/wallClock';
import type { TimeFieldProps } from './TimeFieldProps';

/** The pickers run in UTC, so they show the venue's wall clock whatever the phone's zone. */
const ZONE = 'UTC';

export function TimeField({ value, onChange, suggestion, ...field }: TimeFieldProps): ReactElement {
  const scheme = useScheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const shown = asUtcDate(value || suggestion);
  const choose = (_event: unknown, date: Date): void => onChange(toWallClock(date.getTime(), ZONE));

  function openDialogs(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: shown,
      timeZoneName: ZONE,
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          timeZoneName: ZONE,
          onValueChange: choose,
        }),
    });
  }

  function toggleWheel(): void {
    // The wheel reports only turns, so what it opens on has to count as chosen.
    if (!value) onChange(suggestion);
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <PressField
      {...field}
      text={value ? formatWallClock(value) : undefined}
      placeholder={t('editor.chooseTime')}
      icon="calendar-clock"
      onPress={Platform.OS === 'android' ? openDialogs : toggleWheel}
    >
      {isWheelOpen && (
        <DateTimePicker
          testID={`${field.name}-wheel`}
          mode="datetime"
          display="spinner"
          value={shown}
          timeZoneName={ZONE}
          themeVariant={scheme}
          onValueChange={choose}
        />
      )}
    </PressField>
  );
}
