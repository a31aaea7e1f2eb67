/** A button whose appearance the receiving component decides. */
export interface LabeledAction {
  readonly label: string;
  readonly onPress: () => void;
}
