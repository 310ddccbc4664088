/**
 * Fills that composite over the grey figure to the red and orange of the videos. The theme's muscle colours are
 * lightened for text contrast, and composite to pink.
 */
export const HIGHLIGHT_FILLS = { primary: '#dc0f0f', secondary: '#f5822e' } as const;
