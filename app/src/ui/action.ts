/** The one button of a toast, notice or empty state. */
export interface Action {
  title: string;
  onPress: () => void;
}
