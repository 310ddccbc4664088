/** Each name is also a Tailwind colour: `bg-surface`, `text-muted`, `border-line`. */
export const colours = {
  ground: '#0a0a0c',
  surface: '#141417',
  raised: '#1e1e22',
  /** Behind every picture and video; the media are rendered on it. */
  stage: '#27272a',
  line: '#28282d',
  outline: '#45454d',
  scrim: '#000000b8',
  ink: '#f4f4f1',
  soft: '#c9c9ce',
  muted: '#9d9da6',
  lime: '#ccf53f',
  onLime: '#0c1000',
  primaryMuscle: '#ff6459',
  secondaryMuscle: '#f5a973',
  /** Composited over the grey figure, these match the videos. The two above are lighter, for text contrast. */
  primaryHighlight: '#dc0f0f',
  secondaryHighlight: '#f5822e',
  amber: '#fbbf24',
} as const;

/** Each name is also a Tailwind font. A weight is its own family, so `font-bold` and the like do not apply. */
export const fonts = {
  sans: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

export const RADIUS = 14;
/** The space between content and the sides of the screen: `px-4`. */
export const GUTTER = 16;

export type Colour = keyof typeof colours;
