import {measureResultGapS} from '../domain/segments/effort';
import type {RaceEvent, RaceResult} from '../domain/segments/race';
import {formatSpokenDuration} from './formatSpeech';
import {i18n} from './i18n';

function formatComparison({effort, references: {best}}: RaceResult): string {
  if (best === undefined) {
    return i18n.t('segments:speech.first');
  }
  const gapS = measureResultGapS(effort, best);
  if (gapS === 0) {
    return i18n.t('segments:speech.equal');
  }
  return i18n.t(`segments:speech.${gapS < 0 ? 'faster' : 'slower'}`, {
    gap: formatSpokenDuration(Math.abs(gapS)),
  });
}

export function formatSpokenRaceEvent(event: RaceEvent): string {
  const {name} = event.segment;
  const {best} = event.references;
  switch (event.type) {
    case 'approached':
      return best
        ? i18n.t('segments:speech.approachedWithBest', {
            name,
            time: formatSpokenDuration(best.elapsedS),
          })
        : i18n.t('segments:speech.approached', {name});
    case 'started':
      return i18n.t('segments:speech.started', {name});
    case 'finished':
      return i18n.t('segments:speech.finished', {
        name,
        time: formatSpokenDuration(event.effort.elapsedS),
        comparison: formatComparison(event),
      });
  }
}
