import dayjs from 'dayjs';

import type { DatePicker } from '../../src/ports/DatePicker';
import { createElement } from './createElement';

/** Shows the browser's date input in place of Android's calendar dialog. */
export function createBrowserDatePicker(): DatePicker {
  return {
    pickDate({ initialDate, minDate, maxDate }) {
      const input = createElement('input', {
        type: 'date',
        ariaLabel: 'Date',
        required: true,
        value: formatInputDate(initialDate),
        min: formatInputDate(minDate),
        max: formatInputDate(maxDate),
      });
      const dialog = createElement('dialog', {}, [
        createElement('form', { method: 'dialog' }, [
          input,
          createElement('button', { value: 'confirm' }, ['OK']),
          createElement('button', { formNoValidate: true }, ['Cancel']),
        ]),
      ]);
      document.body.append(dialog);
      dialog.showModal();

      return new Promise((resolve) => {
        dialog.addEventListener('close', () => {
          dialog.remove();
          resolve(dialog.returnValue === 'confirm' ? dayjs(input.value).toDate() : null);
        });
      });
    },
  };
}

function formatInputDate(date: Date | undefined): string {
  return date ? dayjs(date).format('YYYY-MM-DD') : '';
}
