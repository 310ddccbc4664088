import { cva, type VariantProps } from 'class-variance-authority';
import { memo, type ComponentPropsWithRef } from 'react';
import { Text as NativeText } from 'react-native';

import { classes } from '@/lib/classes';

const typeScale = cva('', {
  variants: {
    variant: {
      display: 'font-display text-[34px] leading-[38px] tracking-[-1px] text-ink',
      title: 'font-display text-[26px] leading-[31px] tracking-[-0.7px] text-ink',
      heading: 'font-display text-[19px] leading-[24px] tracking-[-0.3px] text-ink',
      strong: 'font-strong text-[16px] leading-[21px] tracking-[-0.2px] text-ink',
      body: 'font-sans text-[16px] leading-[24px] text-soft',
      label: 'font-strong text-[14px] leading-[18px] text-ink',
      caption: 'font-sans text-[14px] leading-[20px] text-muted',
      fact: 'font-strong text-[11px] uppercase leading-[16px] tracking-[0.9px] text-muted',
      numeral: 'font-mono text-[16px] leading-[22px] text-ink',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = ComponentPropsWithRef<typeof NativeText> & VariantProps<typeof typeScale>;

export const Text = memo(function Text({ variant, className, ...props }: TextProps) {
  return <NativeText className={classes(typeScale({ variant }), className)} {...props} />;
});

/** Text that screen readers can jump to. Level 1 names the screen; level 2 names a section. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}
