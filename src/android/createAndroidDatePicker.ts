import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePicker } from '../ports/DatePicker';

export function createAndroidDatePicker(): DatePicker {
  return {
    pickDate: ({ initialDate, minDate, maxDate }) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          mode: 'date',
          value: initialDate,
          minimumDate: minDate,
          maximumDate: maxDate,
          onValueChange: (_event, date) => resolve(date),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
