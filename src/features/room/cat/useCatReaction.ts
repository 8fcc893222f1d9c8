import { sample, without } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CAT_CLIPS } from './catClips';
import { useConfirmedPaymentCount } from './useConfirmedPaymentCount';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import type { AnimationClip } from '../scene/SpriteAnimation';
import type { EffectName } from '../sprites/sprites';

interface CatReaction {
  clip: AnimationClip;
  effect: EffectName;
  speech: string;
}

const REACTION_DURATION_MS = 3200;
const LINE_KEYS = ['purr', 'praise', 'stretch', 'guard', 'snack', 'rest'] as const;

/** The cat answers a tap, and opens with a celebration on a day when a payment was confirmed. */
export function useCatReaction(isAsleep: boolean) {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const hasConfirmedPayment = useConfirmedPaymentCount() > 0;
  const [reaction, setReaction] = useState<CatReaction | null>(
    hasConfirmedPayment
      ? { clip: CAT_CLIPS.celebrate, effect: 'coin', speech: t('room.cat.paidLine') }
      : null,
  );
  const lineKeyRef = useRef<(typeof LINE_KEYS)[number]>('rest');

  useEffect(() => {
    if (!reaction) return undefined;
    AccessibilityInfo.announceForAccessibility(reaction.speech);
    const timeoutId = setTimeout(() => setReaction(null), REACTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [reaction]);

  function reactToTap(): void {
    haptics.playSelection();
    lineKeyRef.current = sample(without(LINE_KEYS, lineKeyRef.current));
    setReaction(
      isAsleep
        ? { clip: CAT_CLIPS.drowsy, effect: 'zzz', speech: t('room.cat.sleepyLine') }
        : { clip: CAT_CLIPS.happy, effect: 'heart', speech: t(`room.cat.lines.${lineKeyRef.current}`) },
    );
  }

  return { reaction, reactToTap };
}
