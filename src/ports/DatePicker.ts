interface DatePickerOptions {
  readonly initialDate: Date;
  readonly minDate?: Date;
  readonly maxDate?: Date;
}

/** The system calendar dialog. */
export interface DatePicker {
  /** Returns a time within the chosen local day, or `null` if the user dismisses the dialog. */
  pickDate(options: DatePickerOptions): Promise<Date | null>;
}
