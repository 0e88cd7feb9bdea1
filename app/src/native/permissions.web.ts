/** A browser's file chooser needs no permission. */
export async function mayUse(): Promise<boolean> {
  return true;
}

export const openSystemSettings = undefined;
