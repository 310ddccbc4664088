export const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** "1 pose", "8 poses". */
export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Compares in English order, whatever the device locale. */
export const compareNames = new Intl.Collator('en').compare;
