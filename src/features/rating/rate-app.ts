import { showToast } from '@/components/ui/toast';
import type { ReviewService } from '@/services/review';

export const tryReviewSheet = (review: ReviewService) => review.showSheet().catch(() => false);

export async function openStorePage(review: ReviewService) {
  const opened = await review.openStorePage().catch(() => false);
  if (!opened) showToast('Rating is not available here', 'info');
}

export async function rateApp(review: ReviewService) {
  if (!(await tryReviewSheet(review))) await openStorePage(review);
}
