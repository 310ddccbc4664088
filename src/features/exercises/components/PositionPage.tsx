import { useState, type ReactNode } from 'react';

import { NumberedSteps } from '@/components/ui/numbered-steps';
import { Section } from '@/components/ui/section';
import { WarningBox } from '@/components/ui/warning-box';
import type { Side, Stretch, YogaPose } from '@/data/schema';
import { capitalise } from '@/lib/words';

import { DetailPage, type Fact } from './DetailPage';
import { MusclesSection } from './MusclesSection';
import { Pointer } from './Pointer';
import { PositionVideo } from './PositionVideo';

interface PositionPageProps {
  movement: Stretch | YogaPose;
  title: string;
  subtitle?: string;
  fact: Fact;
  /** The sections that follow the steps. */
  children: ReactNode;
}

/** What the pages of a stretch and of a pose have in common. */
export function PositionPage({ movement, title, subtitle, fact, children }: PositionPageProps) {
  const { videoAsset, sided, sideNote, defaultSec, props, safetyNote, steps } = movement;
  const [side, setSide] = useState<Side>('left');
  return (
    <DetailPage
      video={
        <PositionVideo name={title} videoAsset={videoAsset} side={sided ? side : undefined} onSideChange={setSide} />
      }
      title={title}
      subtitle={subtitle}
      facts={[fact, { icon: 'timer', label: `${defaultSec} sec${sided ? ' each side' : ''}` }]}
      offScreenSections={
        <>
          {children}
          <MusclesSection primaryIds={movement.muscleIds} secondaryIds={movement.secondaryMuscleIds} />
        </>
      }
    >
      {safetyNote !== null && <WarningBox>{safetyNote}</WarningBox>}
      {props.length > 0 && (
        <Section title="You need">
          <Pointer icon="cube-outline">{capitalise(props.join(', '))}</Pointer>
        </Section>
      )}
      <Section title="How to do it">
        {sideNote !== null && <Pointer icon="swap-horizontal">{sideNote.replaceAll('{side}', side)}</Pointer>}
        <NumberedSteps steps={steps} />
      </Section>
    </DetailPage>
  );
}
