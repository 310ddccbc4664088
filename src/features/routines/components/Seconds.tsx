import { Text, type TextProps } from '@/components/ui/text';

/** A number of seconds, with its unit set small. */
export function Seconds({ value, ...props }: TextProps & { value: number }) {
  return (
    <Text variant="numeral" {...props}>
      {value}
      <Text variant="caption" className="text-[12px]">
        {' s'}
      </Text>
    </Text>
  );
}
