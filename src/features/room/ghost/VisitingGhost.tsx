import { useEffect, useState } from 'react';

import { CaughtGhost, FloatingGhost } from './GhostSprites';
import { catchGhost } from '../../../database/commands/jelly';
import type { GhostStatus } from '../../../domain/room/ghostEvent';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';

const REAPPEARANCE_DELAY_MS = 3000;

export function VisitingGhost({ status, scale }: { status: GhostStatus; scale: number }) {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const executeCommand = useExecuteCommand();
  const [caughtAppearanceNumber, setCaughtAppearanceNumber] = useState<number | null>(null);

  useEffect(() => {
    if (caughtAppearanceNumber === null) return undefined;
    const timeoutId = setTimeout(() => setCaughtAppearanceNumber(null), REAPPEARANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [caughtAppearanceNumber]);

  function catchAppearance(appearanceNumber: number): void {
    if (!executeCommand(catchGhost, appearanceNumber, { message: t('room.ghost.caught') }).isCommitted) {
      return;
    }
    haptics.playSuccess();
    setCaughtAppearanceNumber(appearanceNumber);
  }

  if (caughtAppearanceNumber !== null) {
    return <CaughtGhost appearanceNumber={caughtAppearanceNumber} scale={scale} />;
  }
  if (status.kind !== 'visiting') return null;
  return (
    <FloatingGhost
      appearanceNumber={status.appearanceNumber}
      scale={scale}
      onPress={() => catchAppearance(status.appearanceNumber)}
    />
  );
}
