import type { SampleContext } from './sampleContext';
import type { Tag } from '../../src/domain/tag';

export function listSampleTags({ selectText }: SampleContext): Tag[] {
  return [
    { id: 'studio', name: selectText('모브 스튜디오', 'Mauve Studio'), color: 'rose' },
    { id: 'cafe', name: selectText('오름커피', 'Oreum Coffee'), color: 'sky' },
    { id: 'academy', name: selectText('한결 아카데미', 'Hangyeol Academy'), color: 'violet' },
    { id: 'brand', name: selectText('루미랩', 'Lumi Lab'), color: 'teal' },
    { id: 'portraits', name: selectText('개인 스냅', 'Portraits'), color: 'orange' },
  ];
}
