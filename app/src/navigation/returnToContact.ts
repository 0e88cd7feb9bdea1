import type { ScreenProps } from './routes';

/** A screen opened by its link has no Contact under it, so it gives way to one. */
export function returnToContact(
  navigation: ScreenProps<'FlowPicker' | 'MergeContact'>['navigation'],
  contactId: string,
): void {
  if (!navigation.isFocused()) return;
  if (navigation.getState().routes.at(-2)?.name === 'Contact') navigation.goBack();
  else navigation.replace('Contact', { contactId });
}
