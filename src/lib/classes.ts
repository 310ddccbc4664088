import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: { theme: { borderRadius: ['card'] }, classGroups: { 'max-w': ['max-w-reading', 'max-w-controls'] } },
});

/** Joins class names. Of two that set the same thing, the later wins. */
export const classes = (...values: ClassValue[]) => merge(clsx(values));
