import { formatWait } from '@/domain/routine/formatWait';
import { isRinseOff } from '@/domain/runner/isRinseOff';
import { getCurrentStep, getNextStep, type Run } from '@/domain/runner/run';

const LEAVE_ON_PHRASES = { apply: 'Apply it', wait: 'Let it sink in' };
const RINSE_OFF_PHRASES = { apply: 'Use it, rinse it off', wait: 'Let your skin dry' };

export function getInstruction(run: Run, willNotify: boolean): string {
  const { product, waitSec } = getCurrentStep(run);
  const phrases = isRinseOff(product) ? RINSE_OFF_PHRASES : LEAVE_ON_PHRASES;
  if (run.status === 'waiting') {
    return willNotify
      ? `${phrases.wait}. We’ll tell you when it’s time.`
      : `${phrases.wait}, and watch the timer here.`;
  }
  if (!getNextStep(run)) return `${phrases.apply}, and you’re done.`;
  return waitSec === 0
    ? `${phrases.apply}, then go straight on.`
    : `${phrases.apply}, then tap Next to wait ${formatWait(waitSec)}.`;
}
