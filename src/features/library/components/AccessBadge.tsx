import { Badge } from '@/components/ui/badge';
import type { RoutineAccess } from '@/features/allowance/allowance';

const BADGES = {
  locked: { label: 'Locked', icon: 'lock-closed', tone: 'soft' },
  unlocked: { label: 'Open today', icon: 'lock-open', tone: 'lime' },
} as const;

export function AccessBadge({ access, className }: { access: RoutineAccess; className?: string }) {
  return access === 'free' ? null : <Badge {...BADGES[access]} className={className} />;
}
