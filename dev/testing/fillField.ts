import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the text field with this label, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
