/** Native errors are written for programmers. This puts a message fit to show in front of one. */
export async function failingAs(message: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (cause) {
    throw new Error(message, { cause });
  }
}
