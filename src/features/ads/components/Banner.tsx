import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';

/** The one place that draws a banner: with an ad network, after consent, and only while its screen is in front. */
export function Banner() {
  const { ads } = useServices();
  const focused = useIsFocused();
  const [consented, setConsented] = useState(false);

  useEffect(() => {
    if (!focused) return;
    ads?.requestConsentIfRequired().then(
      () => setConsented(true),
      () => setConsented(false),
    );
  }, [ads, focused]);

  return focused && consented ? ads?.renderBanner() : null;
}
